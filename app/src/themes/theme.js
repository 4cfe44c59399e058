import { MD3LightTheme } from 'react-native-paper';

export const colours = {
  primary: '#003F75',
  primaryDark: '#002B52',
  secondary: '#2D6187',
  accent: '#C9980A',
  background: '#EEF2F6',
  surface: '#FFFFFF',
  selected: '#DCE8F3',
  border: '#D3DCE5',
  outline: '#6F7F8E',
  text: '#14212E',
  textMuted: '#4E5E6D',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#C5D8EA',
  pressed: 'rgba(0, 63, 117, 0.12)',
  scrim: 'rgba(0, 22, 43, 0.55)',
};

/** `main` fills stripes and pins; `strong` holds WCAG AA as text and under white text. */
export const tones = {
  neutral: { main: '#7C8894', strong: '#4E5E6D', tint: '#FAFBFC' },
  info: { main: colours.secondary, strong: colours.secondary, tint: '#F4F9FD' },
  accent: { main: colours.accent, strong: '#755800', tint: '#FFFAE9' },
  warning: { main: '#FF9800', strong: '#9A5200', tint: '#FFF8EE' },
  success: { main: '#4CAF50', strong: '#25702A', tint: '#F4FBF4' },
  danger: { main: '#CD060E', strong: '#B8050C', tint: '#FFF5F5' },
};

/** The tone and icon of every project, entry and maintenance status. */
export const statusLooks = {
  draft: { tone: 'neutral', icon: 'pencil-outline' },
  assigned: { tone: 'info', icon: 'account-check' },
  in_progress: { tone: 'warning', icon: 'progress-wrench' },
  done: { tone: 'success', icon: 'check-circle' },
  open: { tone: 'neutral', icon: 'circle-outline' },
  before_taken: { tone: 'warning', icon: 'camera' },
  finished: { tone: 'success', icon: 'check-bold' },
  ok: { tone: 'success', icon: 'check-circle' },
  due_soon: { tone: 'warning', icon: 'clock-outline' },
  overdue: { tone: 'danger', icon: 'alert-circle' },
  unknown: { tone: 'danger', icon: 'help-circle' },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const sizes = {
  header: 56,
  target: 48,
  gloveTarget: 56,
  // The outline of every text field and picker.
  field: 56,
  radius: 10,
  formWidth: 640,
  pageWidth: 1200,
  // From this width, two things sit side by side.
  wide: 900,
};

export const type = {
  label: { fontSize: 32, lineHeight: 38, fontWeight: '800' },
  header: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22 },
  note: { fontSize: 14, lineHeight: 20 },
};

const font = (fontWeight) => ({ fontFamily: MD3LightTheme.fonts.default.fontFamily, fontWeight });

/** Paper's typeface, for text that Paper does not draw. */
export const fonts = {
  regular: font('400'),
  medium: font('500'),
  bold: font('700'),
  heavy: font('700'),
};

export const shadow = { boxShadow: '0 1px 3px rgba(0, 22, 43, 0.16)' };

const officeTheme = {
  ...MD3LightTheme,
  roundness: 8,
  target: sizes.target,
  colors: {
    ...MD3LightTheme.colors,
    primary: colours.primary,
    primaryContainer: colours.selected,
    onPrimaryContainer: colours.primaryDark,
    secondary: colours.secondary,
    secondaryContainer: colours.selected,
    onSecondaryContainer: colours.primaryDark,
    background: colours.surface,
    surface: colours.surface,
    surfaceVariant: colours.background,
    onSurface: colours.text,
    onSurfaceVariant: colours.textMuted,
    outline: colours.outline,
    outlineVariant: colours.border,
    error: tones.danger.strong,
    backdrop: colours.scrim,
    elevation: Object.fromEntries(
      Object.keys(MD3LightTheme.colors.elevation).map((level) => [level, colours.surface]),
    ),
  },
};

const gloveTheme = { ...officeTheme, target: sizes.gloveTarget };

/** Controls read their size from `useTheme().target`. Nobody's role is known at sign-in. */
export const paperThemeFor = (role = 'technician') =>
  role === 'technician' ? gloveTheme : officeTheme;
