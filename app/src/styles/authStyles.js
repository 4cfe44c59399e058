import { StyleSheet } from 'react-native';
import { colours, sizes, space } from '../themes/theme';

export const authStyles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: colours.primary },
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  column: { width: '100%', maxWidth: 460, gap: space.xl },
  card: {
    gap: space.lg,
    padding: space.xl,
    borderRadius: sizes.radius,
    borderTopWidth: 6,
    borderTopColor: colours.accent,
    backgroundColor: colours.surface,
  },
  tagline: { textAlign: 'center', color: colours.onPrimaryMuted },
});
