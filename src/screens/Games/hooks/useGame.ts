import { useCallback, useState } from 'react';

import { getErrorCode } from '../../../api/ApiError';
import type { GameStart } from '../../../api/generated';
import type { LanguageCode } from '../../../constants/languages';
import { useServerValue } from '../../../hooks/useServerValue';

/** `game` is undefined while it loads, and null for a user who has never played. */
export function useGame<Game>(
  getGame: () => Promise<{ data: Game }>,
  createGame: (options: { body: GameStart }) => Promise<{ data: Game }>,
) {
  const loadGame = useCallback(async (): Promise<{ data: Game | null }> => {
    try {
      return await getGame();
    } catch (error) {
      if (getErrorCode(error) === 'not_found') return { data: null };
      throw error;
    }
  }, [getGame]);
  const { value: game, ...request } = useServerValue(loadGame);
  const [isIntroRequested, setIsIntroRequested] = useState(false);

  async function startGame(language: LanguageCode) {
    if (await request.submit(() => createGame({ body: { language } }))) setIsIntroRequested(false);
  }

  return { game, ...request, isIntroRequested, requestIntro: () => setIsIntroRequested(true), startGame };
}
