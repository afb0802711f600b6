import { getErrorCode } from '../../api/ApiError';

/** Wraps `getGame` so that a user who has never played gets null instead of an error. */
export function createGameLoader<Game>(getGame: () => Promise<{ data: Game }>) {
  return async (): Promise<{ data: Game | null }> => {
    try {
      return await getGame();
    } catch (error) {
      if (getErrorCode(error) === 'not_found') return { data: null };
      throw error;
    }
  };
}
