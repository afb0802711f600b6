import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RoomUtterance } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Bubble } from '../../../components/Bubble';
import { Flag } from '../../../components/Flag';
import type { LanguageCode } from '../../../constants/languages';
import { colors, radii, spacing } from '../../../constants/theme';
import { getTextInLanguage } from '../../../services/rooms/listeners';
import { speakUtterance } from '../../../stores/rooms/roomSpeechStore';
import { getCurrentUserId } from '../../../stores/userStores';

interface UtteranceRowProps {
  utterance: RoomUtterance;
  /** The reader's language. */
  language: LanguageCode;
  /** The previous line has the same speaker, so this one repeats neither name nor flag. */
  isContinuation?: boolean;
}

const FLAG_SIZE = 32;

function OwnUtterance({ utterance }: { utterance: RoomUtterance }) {
  const { t } = useTranslation();
  const count = Object.keys(utterance.translations).length;
  return (
    <Bubble isOwn>
      <AppText variant="heading" language={utterance.sourceLang}>
        {utterance.text}
      </AppText>
      <AppText variant="secondary" color={colors.textPrimary}>
        {count > 0 ? t('rooms.feed.sentInLanguages', { count }) : t('rooms.feed.sent')}
      </AppText>
    </Bubble>
  );
}

function OtherUtterance({ utterance, language, isContinuation }: UtteranceRowProps) {
  const { t } = useTranslation();
  const text = getTextInLanguage(utterance, language);
  const isTranslated = text !== undefined && utterance.sourceLang !== language;
  return (
    <View style={styles.row}>
      <View style={styles.flag}>
        {!isContinuation && <Flag language={utterance.sourceLang} size={FLAG_SIZE} />}
      </View>
      <Bubble onPress={text ? () => void speakUtterance(utterance) : undefined} style={styles.bubble}>
        {!isContinuation && (
          <AppText variant="label" color={colors.primaryBright} style={styles.speaker}>
            {utterance.speakerName ?? t('rooms.feed.unknownSpeaker')}
          </AppText>
        )}
        <AppText variant="heading" language={text ? language : utterance.sourceLang}>
          {text ?? utterance.text}
        </AppText>
        {isTranslated && (
          <AppText variant="secondary" language={utterance.sourceLang}>
            {utterance.text}
          </AppText>
        )}
        {!text && <AppText variant="secondary">{t('rooms.feed.untranslated')}</AppText>}
      </Bubble>
    </View>
  );
}

/** A relayed line. Tapping another person's line speaks it again. */
export const UtteranceRow = memo(function UtteranceRow(props: UtteranceRowProps) {
  const isOwn = props.utterance.speakerId === getCurrentUserId();
  return isOwn ? <OwnUtterance utterance={props.utterance} /> : <OtherUtterance {...props} />;
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  flag: { width: FLAG_SIZE },
  bubble: { flexShrink: 1, borderTopStartRadius: radii.xs, borderBottomStartRadius: radii.lg },
  speaker: { alignSelf: 'flex-start' },
});
