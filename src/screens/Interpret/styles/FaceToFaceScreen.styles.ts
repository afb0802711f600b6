import { StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '../../../constants/theme';

const centeredColumn = { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' } as const;

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },

  toolbar: {
    backgroundColor: colors.backgroundDeep,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  toolbarContent: {
    ...centeredColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm - 1,
  },
  toolbarModes: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  handsFreeChip: { flexShrink: 1 },

  half: { flex: 1, overflow: 'hidden' },
  halfFrame: { ...centeredColumn, flex: 1 },
  halfContent: { flex: 1 },
  rotated: { transform: [{ rotate: '180deg' }] },

  centeredContent: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  prompt: { gap: spacing.xs },
  growingContent: { flexGrow: 1 },
  turnList: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
  actions: { marginHorizontal: 0, marginTop: spacing.xs },

  status: { minHeight: 24, justifyContent: 'center', paddingHorizontal: spacing.gutter },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  controlsStart: { flex: 1, flexDirection: 'row' },
  controlsEnd: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
  languageChip: { flexShrink: 1 },
  handsFreeMeter: { paddingVertical: spacing.xs },
  accuracyNotice: { paddingHorizontal: spacing.xs },
});
