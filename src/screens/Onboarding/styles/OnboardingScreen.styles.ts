import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing, withOpacity } from '../../../constants/theme';

export const styles = StyleSheet.create({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    marginTop: spacing.md,
  },
  hero: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.md },
  outerRing: {
    padding: spacing.lg,
    marginBottom: spacing.md,
    borderRadius: radii.full,
    backgroundColor: withOpacity(colors.primary, 0.06),
  },
  innerRing: {
    padding: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: withOpacity(colors.primary, 0.1),
  },
});
