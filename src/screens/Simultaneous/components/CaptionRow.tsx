import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { colors, spacing, type TextVariant } from '../../../constants/theme';
import { formatDuration } from '../../../i18n/formatting';
import { type Caption, getCaptionTranslation } from '../../../services/captions/caption';
import type { CaptionTextSize } from '../../../stores/simultaneousSettingsStore';
import { retryFailedCaptions } from '../../../stores/simultaneousStore';

const TEXT_VARIANTS: Record<CaptionTextSize, Record<'source' | 'earlier' | 'latest', TextVariant>> = {
  small: { source: 'caption', earlier: 'bodyStrong', latest: 'heading' },
  medium: { source: 'secondary', earlier: 'heading', latest: 'translation' },
  large: { source: 'body', earlier: 'translation', latest: 'display' },
};

interface CaptionRowProps {
  caption: Caption;
  /** Whether this is the newest caption that has a translation. */
  isLatest: boolean;
  textSize: CaptionTextSize;
}

function RetryButton({ label }: { label: string }) {
  return (
    <Button
      variant="secondary"
      size="small"
      icon="refresh"
      color={colors.danger}
      label={label}
      onPress={() => void retryFailedCaptions()}
      style={styles.retry}
    />
  );
}

function MissingText({ caption }: { caption: Caption }) {
  const { t } = useTranslation();
  if (caption.state === 'transcriptionFailed')
    return <RetryButton label={t('simultaneous.transcriptionFailed')} />;

  const message = t(caption.state === 'gap' ? 'simultaneous.gap' : 'simultaneous.transcribing');
  return (
    <View style={styles.divider}>
      <View style={styles.line} />
      <AppText variant="caption" align="center" style={styles.dividerText}>
        {`${formatDuration(caption.offsetMs)} · ${message}`}
      </AppText>
      <View style={styles.line} />
    </View>
  );
}

export const CaptionRow = memo(function CaptionRow({ caption, isLatest, textSize }: CaptionRowProps) {
  const { t } = useTranslation();
  const variants = TEXT_VARIANTS[textSize];
  const translation = getCaptionTranslation(caption);
  const isEarlier = translation !== null && !isLatest;

  if (caption.text === '') {
    return (
      <View style={styles.row}>
        <MissingText caption={caption} />
      </View>
    );
  }

  return (
    <View style={[styles.row, isLatest && styles.latestRow]} testID="caption">
      <AppText
        variant={variants.source}
        language={caption.sourceLang}
        color={isEarlier ? colors.textMuted : colors.textSecondary}
      >
        {`${formatDuration(caption.offsetMs)} · ${caption.text}`}
      </AppText>
      {translation && (
        <AppText
          selectable
          variant={isLatest ? variants.latest : variants.earlier}
          language={translation.language}
          color={isEarlier ? colors.textMuted : colors.textPrimary}
        >
          {translation.text}
        </AppText>
      )}
      {caption.state === 'translationFailed' && <RetryButton label={t('common.translationFailed')} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: spacing.xs, marginHorizontal: spacing.gutter, marginVertical: 10 },
  latestRow: { paddingStart: 14, borderStartWidth: 3, borderColor: colors.violet },
  retry: { alignSelf: 'flex-start', maxWidth: '100%' },
  divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  dividerText: { flexShrink: 1 },
  line: { flex: 1, minWidth: spacing.lg, height: 1, backgroundColor: colors.fillStrong },
});
