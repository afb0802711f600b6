import { useTranslation } from 'react-i18next';

import {
  getWordChain,
  giveUpWordChain,
  playChainWord,
  showWordChainHint,
  startWordChain,
} from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Bubble } from '../../components/Bubble';
import { Button } from '../../components/Button';
import { RequestState } from '../../components/RequestState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TypingDots } from '../../components/TypingDots';
import type { LanguageCode } from '../../constants/languages';
import type { RootScreenProps } from '../../navigation/types';
import { haptics } from '../../services/feedback/haptics';
import { ChainArtwork } from './components/ChainArtwork';
import { GameControls } from './components/GameControls';
import { GameIntro } from './components/GameIntro';
import { GameLog } from './components/GameLog';
import { GameResult } from './components/GameResult';
import { NextWordCard } from './components/NextWordCard';
import { ScoreBoard } from './components/ScoreBoard';
import { useGame } from './hooks/useGame';

function getRuleKey(language: LanguageCode) {
  if (language === 'ko') return 'games.wordChain.ruleKo';
  return language === 'ja' ? 'games.wordChain.ruleJa' : 'games.wordChain.rule';
}

export function WordChainScreen({ navigation }: RootScreenProps<'WordChain'>) {
  const { t } = useTranslation();
  const { game, loadErrorCode, reload, isSubmitting, submit, isIntroRequested, requestIntro, startGame } =
    useGame(getWordChain, startWordChain);
  const header = (
    <ScreenHeader
      title={t('games.wordChain.title')}
      onBack={navigation.goBack}
      actions={game && <ScoreBoard score={game.score} bestScore={game.bestScore} />}
    />
  );

  async function playWord(text: string): Promise<boolean> {
    const result = await submit(() => playChainWord({ body: { text } }));
    if (result?.violation) haptics.warn();
    return result?.violation === null;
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
        renderArtwork={(language) => <ChainArtwork language={language} />}
        getRule={(language) => t(getRuleKey(language))}
        scoring={t('games.wordChain.scoring')}
        isStarting={isSubmitting}
        onStart={startGame}
      />
    );
  }

  const isPlaying = game.state === 'playing';
  const footer = isPlaying ? (
    <GameControls
      placeholder={t('games.wordChain.placeholder')}
      language={game.language}
      isBusy={isSubmitting}
      hasHint={game.hint === null}
      onSubmit={playWord}
      onHint={() => submit(showWordChainHint)}
      onGiveUp={() => submit(giveUpWordChain)}
    />
  ) : (
    <Button label={t('games.playAgain')} icon="refresh" onPress={requestIntro} />
  );

  return (
    <Screen header={header} footer={footer} hasGutter={false}>
      <GameLog>
        {game.words.map((word, index) => (
          <Bubble key={word} isOwn={index % 2 === 1}>
            <AppText variant="heading" language={game.language}>
              {word}
            </AppText>
          </Bubble>
        ))}
        {isSubmitting && (
          <Bubble>
            <TypingDots accessibilityLabel={t('companion.typing')} />
          </Bubble>
        )}
        {isPlaying ? (
          <NextWordCard game={game} />
        ) : (
          <GameResult
            title={t(game.state === 'won' ? 'games.wordChain.won' : 'games.wordChain.gaveUp')}
            score={game.score}
          />
        )}
      </GameLog>
    </Screen>
  );
}
