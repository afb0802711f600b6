import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { PermissionDenied } from '../../../components/PermissionDenied';
import { useMicrophonePermission } from '../../../hooks/useMicrophonePermission';
import type { Side, Turn } from '../../../services/interpreter/turn';
import { useInterpreterDraftStore } from '../../../stores/interpreterDraftStore';
import { useInterpreterStore } from '../../../stores/interpreterStore';
import { useTurnScrolling } from '../hooks/useTurnScrolling';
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
  const { scrollViewRef, contentRef, bubbleRef, anchorRef, scrollToSelectedTurn, handleViewportLayout } =
    useTurnScrolling();
  const [visibleCount, setVisibleCount] = useState(PAGE_TURN_COUNT);
  const [selection, setSelection] = useState<{ turnId: string; latestTurnId?: string }>();
  const latestTurn = turns[turns.length - 1];
  // A new turn ends the selection of an earlier one.
  const chosenTurn = turns.find(
    ({ id }) => id === selection?.turnId && latestTurn.id === selection.latestTurnId,
  );
  const selectedTurn = chosenTurn ?? latestTurn;

  // A stable callback lets the unchanged bubbles skip rendering while a turn is on its way to playback.
  const selectTurn = useCallback((turn: Turn) => {
    const latestTurnId = useInterpreterDraftStore.getState().turns.at(-1)?.id;
    setSelection({ turnId: turn.id, latestTurnId });
  }, []);

  function showEarlierTurns() {
    selectTurn(turns[turns.length - visibleCount - 1]);
    setVisibleCount(visibleCount + PAGE_TURN_COUNT);
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={styles.growingContent}
        tabIndex={0}
        onLayout={handleViewportLayout}
        onContentSizeChange={scrollToSelectedTurn}
      >
        <View ref={contentRef} style={styles.turnList}>
          {turns.length > visibleCount && (
            <Button
              label={t('interpreter.turn.showEarlier')}
              variant="ghost"
              size="small"
              onPress={showEarlierTurns}
            />
          )}
          {turns.slice(-visibleCount).map((turn) => {
            const isSelected = turn === selectedTurn;
            return (
              <View key={turn.id} ref={isSelected ? bubbleRef : undefined}>
                <TurnBubble
                  turn={turn}
                  side={side}
                  isSelected={isSelected}
                  anchorRef={isSelected ? anchorRef : undefined}
                  onSelect={selectTurn}
                />
              </View>
            );
          })}
        </View>
      </ScrollView>
      <TurnActions turn={selectedTurn} side={side} onEdit={() => onEdit(selectedTurn)} />
    </>
  );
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
    <ScrollView contentContainerStyle={styles.centeredContent} tabIndex={isDenied ? 0 : undefined}>
      {isDenied ? <PermissionDenied permission="microphone" isCompact /> : <Prompt />}
    </ScrollView>
  );
}
