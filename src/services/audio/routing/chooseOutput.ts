import type { AudioRoute, OutputDevice } from '../types';

interface OutputQuery {
  /** The person whom the translation is for. */
  listener: 'wearer' | 'other';
  isEarphoneMode: boolean;
  route: AudioRoute;
}

/** The routing policy of one-phone interpretation. `textOnly` means that nothing is spoken. */
export function chooseOutput({ listener, isEarphoneMode, route }: OutputQuery): OutputDevice | 'textOnly' {
  if (!isEarphoneMode) return 'system';
  if (route.earphones === 'absent') return 'loudspeaker';
  if (listener === 'wearer') return 'earphones';
  return route.canSwitchOutput ? 'loudspeaker' : 'textOnly';
}
