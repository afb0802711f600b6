import { memo, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { TypingDots } from '../../../components/TypingDots';
import { colors } from '../../../constants/theme';
import { getErrorCodeMessage } from '../../../i18n/errorMessages';
import type { Side, Turn } from '../../../services/interpreter/turn';
import { type BackTranslation, getInterpreter, useInterpreterStore } from '../../../stores/interpreterStore';
import { useTurnTexts } from '../hooks/useTurnTexts';
import { styles } from '../styles/TurnBubble.styles';

interface TurnBubbleProps {
  turn: Turn;
  side: Side;
  isSelected: boolean;
  onSelect: (turn: Turn) => void;
  /** Receives the part of the bubble that must stay in view. */
  anchorRef?: Ref<View>;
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

/** A check is shown to the speaker, who can read its result, and to whoever asked for it. */
function useBackTranslation(turn: Turn, side: Side): BackTranslation | undefined {
  const backTranslation = useInterpreterStore((state) => state.backTranslationsByTurnId[turn.id]);
  const isForSide = turn.direction?.speaker === side || backTranslation?.requester === side;
  return isForSide && backTranslation?.checkedText === turn.translation ? backTranslation : undefined;
}

function BackTranslationText({ turn, backTranslation }: { turn: Turn; backTranslation: BackTranslation }) {
  const { t } = useTranslation();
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
function UnfinishedBubble({ turn, onSelect }: TurnBubbleProps) {
  const { t } = useTranslation();
  const hasFailed = turn.status === 'failed';
  const retryLabel = hasFailed ? t('common.translationFailed') : t('interpreter.turn.stopped');

  function retryTurn() {
    onSelect(turn);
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

function TranslatedBubble({ turn, side, isSelected, onSelect, anchorRef }: TurnBubbleProps) {
  const { t } = useTranslation();
  const { mainText, secondaryText, selectedVariant } = useTurnTexts(turn, side);
  const backTranslation = useBackTranslation(turn, side);

  const content = (
    <>
      {secondaryText.children !== '' && <AppText {...secondaryText} variant="secondary" />}
      <View ref={backTranslation ? undefined : anchorRef} style={styles.mainContent}>
        {turn.hasNumberMismatch && (
          <NoticeRow icon="warning" color={colors.amber} text={t('interpreter.turn.numberWarning')} />
        )}
        {mainText.children !== '' && (
          <AppText
            {...mainText}
            variant={isSelected ? selectedVariant : 'heading'}
            color={isSelected ? colors.textPrimary : colors.textMuted}
          />
        )}
        {turn.status === 'pending' && <TypingDots accessibilityLabel={t('interpreter.status.translating')} />}
        {isSelected && turn.isTextOnly && (
          <NoticeRow
            icon="volume-mute-outline"
            color={colors.textMuted}
            text={t('interpreter.turn.textOnly')}
          />
        )}
      </View>
      {isSelected && backTranslation && (
        <View ref={anchorRef}>
          <BackTranslationText turn={turn} backTranslation={backTranslation} />
        </View>
      )}
    </>
  );
  const bubbleStyle = [
    styles.bubble,
    isSelected && styles.selectedBubble,
    turn.hasNumberMismatch && styles.warningBubble,
  ];
  if (isSelected) return <View style={bubbleStyle}>{content}</View>;
  return (
    <Touchable accessibilityLabel={undefined} onPress={() => onSelect(turn)} style={bubbleStyle}>
      {content}
    </Touchable>
  );
}

export const TurnBubble = memo(function TurnBubble({ anchorRef, ...props }: TurnBubbleProps) {
  const { status } = props.turn;
  if (status === 'pending' || status === 'done') return <TranslatedBubble {...props} anchorRef={anchorRef} />;
  return (
    <View ref={anchorRef}>
      <UnfinishedBubble {...props} />
    </View>
  );
});
