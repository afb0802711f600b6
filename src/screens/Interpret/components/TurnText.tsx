import { AppText } from '../../../components/AppText';
import { colors, type TextVariant } from '../../../constants/theme';
import { useAudioRoute } from '../../../hooks/useAudioRoute';
import { chooseOutput } from '../../../services/audio';
import type { Side, Turn } from '../../../services/interpreter/turn';
import { useInterpreterStore } from '../../../stores/interpreterStore';
import { useIsCompact } from '../hooks/useIsCompact';

/** From largest to smallest. Longer text steps down, so that it fits the half without scrolling. */
const TEXT_VARIANTS: TextVariant[] = ['display', 'translation', 'title', 'heading'];
const LENGTH_STEPS = [60, 110];

interface TurnTextProps {
  turn: Turn;
  side: Side;
  isSelected: boolean;
}

/** Shows the text in the language of `side` large, below the text in the other language. */
export function TurnText({ turn, side, isSelected }: TurnTextProps) {
  const isCompact = useIsCompact();
  const isEarphoneMode = useInterpreterStore((state) => state.isEarphoneMode);
  const route = useAudioRoute();
  if (!turn.direction) return null;

  const original = {
    children: turn.text,
    language: turn.direction.source,
    underlinedRanges: turn.textTermRanges,
  };
  const translation = {
    children: turn.translation,
    language: turn.direction.target,
    underlinedRanges: turn.translationTermRanges,
  };
  const isSpeaker = turn.direction.speaker === side;
  const [mainText, secondaryText] = isSpeaker ? [original, translation] : [translation, original];

  const isShownInsteadOfSpoken =
    side === 'facing' &&
    !isSpeaker &&
    chooseOutput({ listener: 'other', isEarphoneMode, route }) === 'textOnly';
  const lengthStepCount = LENGTH_STEPS.filter((length) => mainText.children.length > length).length;
  const variantIndex = (isShownInsteadOfSpoken ? 0 : 1) + (isCompact ? 1 : 0) + lengthStepCount;
  const variant = (isSelected && TEXT_VARIANTS[variantIndex]) || 'heading';

  return (
    <>
      {secondaryText.children !== '' && <AppText {...secondaryText} variant="secondary" />}
      {mainText.children !== '' && (
        <AppText {...mainText} variant={variant} color={isSelected ? colors.textPrimary : colors.textMuted} />
      )}
    </>
  );
}
