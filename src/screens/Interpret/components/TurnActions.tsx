import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../components/Chip';
import { useActivePlayback } from '../../../hooks/useActivePlayback';
import type { Side, Turn } from '../../../services/interpreter/turn';
import { getInterpreter, translateBack, useInterpreterStore } from '../../../stores/interpreterStore';
import { styles } from '../styles/FaceToFaceScreen.styles';

interface TurnActionsProps {
  turn: Turn;
  side: Side;
  onEdit: () => void;
}

export function TurnActions({ turn, side, onEdit }: TurnActionsProps) {
  const { t } = useTranslation();
  const isHandsFree = useInterpreterStore((state) => state.isHandsFree);
  const playingTurnId = useActivePlayback()?.groupId;
  const isDone = turn.status === 'done';
  const canStop = turn.status === 'pending' || playingTurnId === turn.id;
  const reverseChip = turn.hasAudio && turn.direction && (
    <Chip
      icon="swap-vertical"
      label={t('interpreter.turn.reverse')}
      onPress={() => getInterpreter()?.reverseTurn(turn.id)}
    />
  );

  return (
    <ChipRow style={styles.actions}>
      {canStop && (
        <Chip icon="stop" label={t('common.stop')} onPress={() => getInterpreter()?.stopTurn(turn.id)} />
      )}
      {!canStop && isDone && (
        <Chip
          icon="volume-high"
          label={t('interpreter.turn.replay')}
          onPress={() => getInterpreter()?.replayTurn(turn.id)}
        />
      )}
      {/* Only hands-free mode guesses the language, so there the correction needs no scrolling. */}
      {isHandsFree && reverseChip}
      {isDone && (
        <Chip
          icon="return-down-back"
          label={t('interpreter.turn.checkMeaning')}
          onPress={() => translateBack(turn, side)}
        />
      )}
      <Chip icon="create-outline" label={t('common.edit')} onPress={onEdit} />
      {!isHandsFree && reverseChip}
    </ChipRow>
  );
}
