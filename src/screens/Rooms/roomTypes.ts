import type { RoomSummary } from '../../api/generated';
import type { IconName } from '../../components/Icon';
import { colors } from '../../constants/theme';

export type RoomType = RoomSummary['type'];

export const ROOM_TYPES: readonly RoomType[] = ['group', 'lecture', 'dialect'];

export const ROOM_TYPE_APPEARANCES: Record<RoomType, { icon: IconName; color: string }> = {
  group: { icon: 'people', color: colors.primaryBright },
  lecture: { icon: 'school', color: colors.violet },
  dialect: { icon: 'chatbubble-ellipses', color: colors.pink },
};
