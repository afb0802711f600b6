import { useShallow } from 'zustand/react/shallow';

import {
  type CaptionLanguages,
  getCaptionLanguages,
  useSimultaneousSettingsStore,
} from '../../../stores/simultaneousSettingsStore';

export function useCaptionLanguages(): CaptionLanguages {
  return useSimultaneousSettingsStore(useShallow((state) => getCaptionLanguages(state)));
}
