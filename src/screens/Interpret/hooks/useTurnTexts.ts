import type { TextVariant } from '../../../constants/theme';
import { useAudioRoute } from '../../../hooks/useAudioRoute';
import { chooseOutput } from '../../../services/audio';
import type { Side, Turn } from '../../../services/interpreter/turn';
import { useInterpreterStore } from '../../../stores/interpreterStore';
import { useIsCompact } from './useIsCompact';

/** From largest to smallest. */
const TEXT_VARIANTS: TextVariant[] = ['display', 'translation', 'title', 'heading'];
/** Text longer than each of these character counts is one variant smaller. */
const LENGTH_STEPS = [60, 110];

/** Returns the AppText props of a turn's two texts. `mainText` is in the language of `side`. */
export function useTurnTexts(turn: Turn, side: Side) {
  const isCompact = useIsCompact();
  const isEarphoneMode = useInterpreterStore((state) => state.isEarphoneMode);
  const route = useAudioRoute();

  const original = {
    children: turn.text,
    language: turn.direction?.source,
    underlinedRanges: turn.textTermRanges,
  };
  const translation = {
    children: turn.translation,
    language: turn.direction?.target,
    underlinedRanges: turn.translationTermRanges,
  };
  const isSpeaker = turn.direction?.speaker === side;
  const [mainText, secondaryText] = isSpeaker ? [original, translation] : [translation, original];

  const isShownInsteadOfSpoken =
    side === 'facing' &&
    !isSpeaker &&
    chooseOutput({ listener: 'other', isEarphoneMode, route }) === 'textOnly';
  const lengthStepCount = LENGTH_STEPS.filter((length) => mainText.children.length > length).length;
  const variantIndex = (isShownInsteadOfSpoken ? 0 : 1) + (isCompact ? 1 : 0) + lengthStepCount;
  const selectedVariant = TEXT_VARIANTS[Math.min(variantIndex, TEXT_VARIANTS.length - 1)];
  return { mainText, secondaryText, selectedVariant };
}
