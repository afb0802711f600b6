import { StyleSheet } from 'react-native';

import { colors, radii, spacing, withOpacity } from '../../../constants/theme';

export const TILE_GAP = spacing.sm;

export const styles = StyleSheet.create({
  stage: { flex: 1, gap: TILE_GAP },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: TILE_GAP },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.xl,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
  speakingOutline: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.xl,
    borderWidth: 3,
    borderColor: colors.primaryBright,
  },
  nameTag: {
    position: 'absolute',
    bottom: spacing.sm,
    start: spacing.sm,
    maxWidth: '88%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: withOpacity(colors.backgroundDeep, 0.85),
  },
  name: { flexShrink: 1 },
  captions: {
    flexGrow: 0,
    maxHeight: '36%',
    borderRadius: radii.lg,
    backgroundColor: withOpacity(colors.backgroundDeep, 0.85),
  },
  captionContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  talkRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  talkHint: { flex: 1 },
  controls: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    marginBottom: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.backgroundDeep,
  },
});
