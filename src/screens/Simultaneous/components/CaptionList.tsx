import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { colors, spacing } from '../../../constants/theme';
import { useScrollFollowing } from '../../../hooks/useScrollFollowing';
import {
  type Caption,
  getCaptionTranslation,
  selectVisibleCaptions,
} from '../../../services/captions/caption';
import { useSimultaneousSettingsStore } from '../../../stores/simultaneousSettingsStore';
import { useSimultaneousStore } from '../../../stores/simultaneousStore';
import { CaptionRow } from './CaptionRow';

const BOTTOM_ALIGNED = { startRenderingFromBottom: true };

export function CaptionList() {
  const { t } = useTranslation();
  const allCaptions = useSimultaneousStore((state) => state.captions);
  const textSize = useSimultaneousSettingsStore((state) => state.textSize);
  const { listRef, isFollowing, resumeFollowing, scrollHandlers } = useScrollFollowing<Caption>();
  const captions = useMemo(() => selectVisibleCaptions(allCaptions), [allCaptions]);
  const latestCaption = captions.findLast(getCaptionTranslation);

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={captions}
        keyExtractor={(caption) => String(caption.index)}
        renderItem={({ item }) => (
          <CaptionRow caption={item} isLatest={item === latestCaption} textSize={textSize} />
        )}
        maintainVisibleContentPosition={BOTTOM_ALIGNED}
        tabIndex={0}
        testID="caption-list"
        {...scrollHandlers}
      />
      {!isFollowing && (
        <Button
          size="small"
          icon="arrow-down"
          color={colors.violet}
          label={t('simultaneous.latest')}
          onPress={resumeFollowing}
          style={styles.latestButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  latestButton: { position: 'absolute', bottom: spacing.sm, alignSelf: 'center' },
});
