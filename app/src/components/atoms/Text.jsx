import { Text as PaperText } from 'react-native-paper';
import { colours, tones, type } from '../../themes/theme';

/** `variant` is a key of the theme's `type`, and `tone` a key of its `tones`. */
export function Text({ variant = 'body', tone, muted, style, ...props }) {
  const color = tone ? tones[tone].strong : muted ? colours.textMuted : colours.text;
  return <PaperText {...props} style={[type[variant], { color }, style]} />;
}
