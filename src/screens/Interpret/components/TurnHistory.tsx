import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { PermissionDenied } from '../../../components/PermissionDenied';
import { spacing } from '../../../constants/theme';
import { useMicrophonePermission } from '../../../hooks/useMicrophonePermission';
import type { Side, Turn } from '../../../services/interpreter/turn';
import { useInterpreterDraftStore } from '../../../stores/interpreterDraftStore';
import { useInterpreterStore } from '../../../stores/interpreterStore';
import { styles } from '../styles/FaceToFaceScreen.styles';
import { TurnActions } from './TurnActions';
import { TurnBubble } from './TurnBubble';

const PAGE_TURN_COUNT = 20;

interface TurnHistoryProps {
  side: Side;
  onEdit: (turn: Turn) => void;
}

function Prompt() {
  const { t } = useTranslation();
  const mode = useInterpreterStore((state) => (state.isHandsFree ? 'handsFree' : 'tap'));
  return (
    <View style={styles.prompt}>
      <AppText variant="title" align="center">
        {t(`interpreter.prompt.${mode}`)}
      </AppText>
      <AppText variant="secondary" align="center">
        {t(`interpreter.prompt.${mode}Hint`)}
      </AppText>
    </View>
  );
}

function TurnScroller({ side, turns, onEdit }: TurnHistoryProps & { turns: Turn[] }) {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const selectedBubbleRef = useRef<View>(null);
  const [visibleCount, setVisibleCount] = useState(PAGE_TURN_COUNT);
  const [selection, setSelection] = useState<{ turnId: string; latestTurnId: string }>();
  const latestTurn = turns[turns.length - 1];
  // A new turn ends the selection of an earlier one.
  const chosenTurn = turns.find(
    ({ id }) => id === selection?.turnId && latestTurn.id === selection.latestTurnId,
  );
  const selectedTurn = chosenTurn ?? latestTurn;

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={styles.turnList}
        showsVerticalScrollIndicator={false}
        onLayout={scrollToSelectedTurn}
        onContentSizeChange={scrollToSelectedTurn}
      >
        {turns.length > visibleCount && (
          <Button
            label={t('interpreter.turn.showEarlier')}
            variant="ghost"
            size="small"
            onPress={showEarlierTurns}
          />
        )}
        {turns.slice(-visibleCount).map((turn) => (
          <View key={turn.id} ref={turn === selectedTurn ? selectedBubbleRef : undefined} collapsable={false}>
            <TurnBubble
              turn={turn}
              side={side}
              isSelected={turn === selectedTurn}
              onSelect={() => selectTurn(turn)}
            />
          </View>
        ))}
      </ScrollView>
      <TurnActions turn={selectedTurn} onEdit={() => onEdit(selectedTurn)} />
    </>
  );

  function selectTurn(turn: Turn) {
    setSelection({ turnId: turn.id, latestTurnId: latestTurn.id });
  }

  function showEarlierTurns() {
    selectTurn(turns[turns.length - visibleCount - 1]);
    setVisibleCount(visibleCount + PAGE_TURN_COUNT);
  }

  /** Scrolls to the bubble's top, so a turn taller than the half is read from its first line. */
  function scrollToSelectedTurn() {
    const scrollView = scrollViewRef.current;
    selectedBubbleRef.current?.measureLayout(scrollView?.getInnerViewNode(), (_x, y) =>
      scrollView?.scrollTo({ y: y - spacing.sm, animated: false }),
    );
  }
}

export function TurnHistory(props: TurnHistoryProps) {
  const turns = useInterpreterDraftStore((state) => state.turns);
  const { permission } = useMicrophonePermission();
  const wasCaptureDenied = useInterpreterStore(
    ({ capture }) => capture.status === 'failed' && capture.errorCode === 'permission_denied',
  );

  const isDenied = wasCaptureDenied && permission !== 'granted';
  if (!isDenied && turns.length > 0) return <TurnScroller {...props} turns={turns} />;
  return (
    <ScrollView contentContainerStyle={styles.centeredContent}>
      {isDenied ? <PermissionDenied permission="microphone" isCompact /> : <Prompt />}
    </ScrollView>
  );
}
