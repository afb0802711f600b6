import { colors } from '../constants/theme';
import type { IconName } from './Icon';

export const TONES = {
  info: { icon: 'information-circle', color: colors.primaryBright },
  success: { icon: 'checkmark-circle', color: colors.success },
  warning: { icon: 'warning', color: colors.amber },
  error: { icon: 'alert-circle', color: colors.danger },
  date: { icon: 'gift', color: colors.pink },
} as const satisfies Record<string, { icon: IconName; color: string }>;

export type Tone = keyof typeof TONES;
