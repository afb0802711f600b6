import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { TypingDots } from '../../../components/TypingDots';
import { colors } from '../../../constants/theme';
import { getErrorCodeMessage } from '../../../i18n/errorMessages';
import type { Side, Turn } from '../../../services/interpreter/turn';
import { getInterpreter, useInterpreterStore } from '../../../stores/interpreterStore';
import { styles } from '../styles/TurnBubble.styles';
import { TurnText } from './TurnText';

interface TurnBubbleProps {
  turn: Turn;
  side: Side;
  isSelected: boolean;
  onSelect: () => void;
}

function NoticeRow({ icon, color, text }: { icon: IconName; color: string; text: string }) {
  return (
    <View style={styles.noticeRow}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="label" color={color} style={styles.noticeText}>
        {text}
      </AppText>
    </View>
  );
}

function BackTranslation({ turn }: { turn: Turn }) {
  const { t } = useTranslation();
  const backTranslation = useInterpreterStore((state) => state.backTranslationsByTurnId[turn.id]);
  if (backTranslation?.checkedText !== turn.translation) return null;
  return (
    <View style={styles.backTranslation}>
      <AppText variant="captionStrong" color={colors.textMuted}>
        {t('interpreter.turn.translatedBack')}
      </AppText>
      {backTranslation.status === 'pending' && (
        <TypingDots accessibilityLabel={t('interpreter.status.translating')} />
      )}
      {backTranslation.status === 'failed' && (
        <AppText variant="label" color={colors.danger}>
          {getErrorCodeMessage(backTranslation.errorCode, t)}
        </AppText>
      )}
      {backTranslation.status === 'done' && (
        <AppText language={turn.direction?.source}>{backTranslation.text}</AppText>
      )}
    </View>
  );
}

/** The whole bubble is the retry button. */
function UnfinishedBubble({ turn, onSelect }: Pick<TurnBubbleProps, 'turn' | 'onSelect'>) {
  const { t } = useTranslation();
  const hasFailed = turn.status === 'failed';
  const retryLabel = hasFailed ? t('common.translationFailed') : t('interpreter.turn.stopped');

  function retryTurn() {
    onSelect();
    getInterpreter()?.retryTurn(turn.id);
  }

  return (
    <Touchable
      accessibilityLabel={`${turn.text} ${retryLabel}`.trim()}
      onPress={retryTurn}
      style={[styles.bubble, hasFailed ? styles.failedBubble : styles.selectedBubble]}
    >
      {turn.text !== '' && (
        <AppText variant="heading" language={turn.direction?.source}>
          {turn.text}
        </AppText>
      )}
      {turn.text === '' && <AppText variant="secondary">{t('interpreter.turn.voiceKept')}</AppText>}
      <NoticeRow icon="refresh" color={hasFailed ? colors.danger : colors.textSecondary} text={retryLabel} />
      {turn.errorCode === 'rate_limited' && (
        <AppText variant="caption">{getErrorCodeMessage(turn.errorCode, t)}</AppText>
      )}
    </Touchable>
  );
}

export function TurnBubble({ turn, side, isSelected, onSelect }: TurnBubbleProps) {
  const { t } = useTranslation();
  if (turn.status === 'failed' || turn.status === 'stopped')
    return <UnfinishedBubble turn={turn} onSelect={onSelect} />;

  const numberWarning = turn.hasNumberMismatch ? t('interpreter.turn.numberWarning') : '';
  const content = (
    <>
      {numberWarning !== '' && <NoticeRow icon="warning" color={colors.amber} text={numberWarning} />}
      <TurnText turn={turn} side={side} isSelected={isSelected} />
      {turn.status === 'pending' && <TypingDots accessibilityLabel={t('interpreter.status.translating')} />}
      {isSelected && turn.isTextOnly && (
        <NoticeRow
          icon="volume-mute-outline"
          color={colors.textMuted}
          text={t('interpreter.turn.textOnly')}
        />
      )}
      {isSelected && <BackTranslation turn={turn} />}
    </>
  );
  const bubbleStyle = [
    styles.bubble,
    isSelected && styles.selectedBubble,
    turn.hasNumberMismatch && styles.warningBubble,
  ];
  if (isSelected) return <View style={bubbleStyle}>{content}</View>;

  const label = [numberWarning, turn.text, turn.translation].join(' ').trim();
  return (
    <Touchable
      accessibilityLabel={label || t('interpreter.status.translating')}
      onPress={onSelect}
      style={bubbleStyle}
    >
      {content}
    </Touchable>
  );
}
