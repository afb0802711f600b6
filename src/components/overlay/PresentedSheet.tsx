import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, durations, radii, sizes, spacing } from '../../constants/theme';
import { AppText } from '../AppText';
import { ConfirmDialog } from '../ConfirmDialog';
import { IconButton } from '../IconButton';
import { Overlay } from './Overlay';

export interface SheetProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  children: ReactNode;
  footer?: ReactNode;
  /** Opens at full height, for content whose height changes while the user types. */
  isTall?: boolean;
  /** Asks before the user dismisses the sheet. */
  hasUnsavedChanges?: boolean;
}

const TALL_SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = { duration: durations.normal };

export function PresentedSheet({
  isVisible,
  onClose,
  title,
  children,
  footer,
  isTall = false,
  hasUnsavedChanges = false,
}: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  useEffect(() => {
    if (isVisible) sheetRef.current?.expand();
    else sheetRef.current?.close();
  }, [isVisible]);

  function requestClose() {
    if (hasUnsavedChanges) setIsConfirmingDiscard(true);
    else if (isVisible) onClose();
  }

  function discardChanges() {
    setIsConfirmingDiscard(false);
    onClose();
  }

  return (
    <>
      <Overlay accessibilityLabel={title} onRequestClose={requestClose} isClosing={!isVisible}>
        <BottomSheet
          ref={sheetRef}
          // The defaults present the whole sheet as one slider, which hides its content.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION_CONFIG}
          backgroundComponent={SheetBackground}
          // Unclips the container, which a browser would scroll to reach an autofocused input.
          detached={Platform.OS === 'web'}
          handleComponent={SheetHandle}
          enableDynamicSizing={!isTall}
          snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
          enablePanDownToClose={!hasUnsavedChanges}
          onClose={() => isVisible && onClose()}
          topInset={insets.top + spacing.xxl}
          style={{ marginHorizontal: Math.max(0, (width - sizes.maxContentWidth) / 2) }}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            stickyHeaderIndices={[0]}
            contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
          >
            <View>
              <View style={styles.header}>
                <AppText variant="title" accessibilityRole="header" numberOfLines={3} style={styles.title}>
                  {title}
                </AppText>
                <IconButton icon="close" accessibilityLabel={t('common.close')} onPress={requestClose} />
              </View>
            </View>
            <View style={styles.content}>
              {children}
              {!!footer && <View style={styles.footer}>{footer}</View>}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Overlay>
      <ConfirmDialog
        isVisible={isConfirmingDiscard}
        isDestructive
        title={t('components.discard.title')}
        confirmLabel={t('components.discard.confirm')}
        cancelLabel={t('components.discard.cancel')}
        onConfirm={discardChanges}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.fillStrong,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: 1,
    paddingHorizontal: spacing.gutter - 1,
    paddingBottom: spacing.md,
    backgroundColor: colors.background,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  footer: { gap: spacing.sm, marginTop: spacing.sm },
});
