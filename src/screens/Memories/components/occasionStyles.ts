import type { IconName } from '../../../components/Icon';
import { colors } from '../../../constants/theme';
import type { Memory } from '../../../services/sync/records';

export const OCCASION_STYLES: Record<Memory['occasion'], { icon: IconName; color: string }> = {
  birthday: { icon: 'gift', color: colors.pink },
  anniversary: { icon: 'heart', color: colors.amber },
  other: { icon: 'calendar', color: colors.blue },
};
