import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { FlagStack } from '../../../components/FlagStack';
import { IconButton } from '../../../components/IconButton';
import { colors, withOpacity } from '../../../constants/theme';
import { formatRelativeDate, formatTime } from '../../../i18n/formatting';
import {
  discardDraft,
  getDraftLanguages,
  useInterpreterDraftStore,
} from '../../../stores/interpreterDraftStore';
import { usePreferencesStore } from '../../../stores/preferencesStore';
import { styles } from '../styles/InterpretScreen.styles';

interface DraftCardProps {
  onContinue: () => void;
  onSave: () => void;
}

export function DraftCard({ onContinue, onSave }: DraftCardProps) {
  const { t } = useTranslation();
  const turns = useInterpreterDraftStore((state) => state.turns);
  const interfaceLanguage = usePreferencesStore((state) => state.interfaceLanguage);
  const [isConfirmationVisible, setIsConfirmationVisible] = useState(false);
  const languages = getDraftLanguages(turns);
  const lastTurn = turns.findLast((turn) => turn.text !== '');
  if (!languages || !lastTurn) return null;

  const startedAt = new Date(lastTurn.startedAt);
  return (
    <Card borderColor={withOpacity(colors.amber, 0.4)} style={styles.draftCard}>
      <View style={styles.draftRow}>
        <FlagStack languages={[languages.own, languages.facing]} />
        <View style={styles.flexibleText}>
          <AppText variant="bodyStrong">{t('interpreter.draft.title')}</AppText>
          <AppText variant="secondary">
            {formatRelativeDate(startedAt, interfaceLanguage)} · {formatTime(startedAt, interfaceLanguage)}
          </AppText>
        </View>
        <IconButton
          icon="trash-outline"
          variant="plain"
          accessibilityLabel={t('common.discard')}
          onPress={() => setIsConfirmationVisible(true)}
        />
      </View>
      <AppText
        variant="secondary"
        color={colors.textSecondary}
        language={lastTurn.direction?.source}
        numberOfLines={1}
      >
        {lastTurn.text}
      </AppText>
      <View style={styles.draftRow}>
        <Button
          label={t('common.continue')}
          size="small"
          color={colors.amber}
          onPress={onContinue}
          style={styles.draftButton}
        />
        <Button
          label={t('common.save')}
          size="small"
          variant="secondary"
          onPress={onSave}
          style={styles.draftButton}
        />
      </View>
      <ConfirmDialog
        isVisible={isConfirmationVisible}
        title={t('interpreter.draft.discardTitle')}
        confirmLabel={t('common.discard')}
        icon="trash-outline"
        isDestructive
        onConfirm={discardDraft}
        onCancel={() => setIsConfirmationVisible(false)}
      />
    </Card>
  );
}
