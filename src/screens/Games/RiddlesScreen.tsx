import { useTranslation } from 'react-i18next';

import {
  getRiddle,
  giveUpRiddle,
  guessRiddleAnswer,
  showRiddleHint,
  startNextRiddle,
  startRiddles,
  type RiddleResponse,
} from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { IconTile } from '../../components/IconTile';
import { RequestState } from '../../components/RequestState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { colors } from '../../constants/theme';
import type { RootScreenProps } from '../../navigation/types';
import { haptics } from '../../services/feedback/haptics';
import { GameControls } from './components/GameControls';
import { GameIntro } from './components/GameIntro';
import { GameLog } from './components/GameLog';
import { GameResult } from './components/GameResult';
import { RiddleCard } from './components/RiddleCard';
import { ScoreBoard } from './components/ScoreBoard';
import { useGame } from './hooks/useGame';

const SHOWN_GUESS_COUNT = 4;

function isFinished(game: RiddleResponse): boolean {
  return game.state !== 'asking' && game.roundNumber === game.roundCount;
}

export function RiddlesScreen({ navigation }: RootScreenProps<'Riddles'>) {
  const { t } = useTranslation();
  const { game, loadErrorCode, reload, isSubmitting, submit, isIntroRequested, requestIntro, startGame } =
    useGame(getRiddle, startRiddles);
  const header = (
    <ScreenHeader
      title={t('games.riddles.title')}
      onBack={navigation.goBack}
      actions={game && <ScoreBoard score={game.score} bestScore={game.bestScore} />}
    />
  );

  async function guessAnswer(text: string): Promise<boolean> {
    const result = await submit(() => guessRiddleAnswer({ body: { text } }));
    if (result?.state === 'solved') haptics.confirmSuccess();
    return result !== undefined;
  }

  function renderFooter(currentGame: RiddleResponse) {
    if (isFinished(currentGame)) {
      return <Button label={t('games.playAgain')} icon="refresh" onPress={requestIntro} />;
    }
    if (currentGame.state !== 'asking') {
      return (
        <Button
          label={t('games.riddles.next')}
          isLoading={isSubmitting}
          onPress={() => submit(startNextRiddle)}
        />
      );
    }
    return (
      <GameControls
        placeholder={t('games.riddles.placeholder')}
        language={currentGame.language}
        isBusy={isSubmitting}
        hasHint={currentGame.hasMoreHints}
        onSubmit={guessAnswer}
        onHint={() => submit(showRiddleHint)}
        onGiveUp={() => submit(giveUpRiddle)}
      />
    );
  }

  if (game === undefined) {
    return (
      <Screen header={header}>
        <RequestState errorCode={loadErrorCode} onRetry={reload} />
      </Screen>
    );
  }

  if (game === null || isIntroRequested) {
    return (
      <GameIntro
        header={header}
        previousLanguage={game?.language}
        renderArtwork={() => <IconTile icon="bulb" color={colors.amber} size={112} />}
        getRule={() => t('games.riddles.rule')}
        scoring={t('games.riddles.scoring')}
        isStarting={isSubmitting}
        onStart={startGame}
      />
    );
  }

  return (
    <Screen header={header} footer={renderFooter(game)} hasGutter={false}>
      <GameLog>
        <RiddleCard game={game} />
        {game.state === 'asking' && game.wrongGuesses.length > 0 && (
          <>
            <AppText variant="label" color={colors.danger} accessibilityRole="alert">
              {t('games.riddles.wrong')}
            </AppText>
            <ChipRow isWrapping>
              {game.wrongGuesses.slice(-SHOWN_GUESS_COUNT).map((guess, index) => (
                <Chip
                  key={index}
                  label={guess}
                  language={game.language}
                  icon="close"
                  iconColor={colors.danger}
                />
              ))}
            </ChipRow>
          </>
        )}
        {isFinished(game) && <GameResult title={t('games.riddles.finished')} score={game.score} />}
      </GameLog>
    </Screen>
  );
}
