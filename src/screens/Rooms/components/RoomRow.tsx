import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { RoomSummary } from '../../../api/generated';
import { FlagStack } from '../../../components/FlagStack';
import { ListRow } from '../../../components/ListRow';
import type { LanguageCode } from '../../../constants/languages';
import { useSurroundingLanguage } from '../../../hooks/useSurroundingLanguage';
import { formatDate } from '../../../i18n/formatting';
import { getCurrentUserId } from '../../../stores/userStores';
import { ROOM_TYPE_APPEARANCES } from '../roomTypes';

function describeEnd(endedAt: string, language: LanguageCode, t: TFunction): string {
  if (isToday(endedAt)) {
    return t('rooms.list.endedToday');
  }
  return isYesterday(endedAt)
    ? t('rooms.list.endedYesterday')
    : t('rooms.list.endedOn', { date: formatDate(endedAt, language) });
}

function describeRoom(room: RoomSummary, language: LanguageCode, t: TFunction): string {
  if (room.endedAt) {
    return describeEnd(room.endedAt, language, t);
  }
  if (room.hasLeft) {
    return t('rooms.status.left');
  }
  const people = t('rooms.list.people', { present: room.participantCount, capacity: room.capacity });
  return room.hostId === getCurrentUserId() ? `${people} · ${t('rooms.list.youHost')}` : people;
}

export function RoomRow({ room, onPress }: { room: RoomSummary; onPress: () => void }) {
  const { t } = useTranslation();
  const language = useSurroundingLanguage();
  const { icon, color } = ROOM_TYPE_APPEARANCES[room.type];
  return (
    <ListRow
      icon={icon}
      iconColor={color}
      title={room.title}
      subtitle={describeRoom(room, language, t)}
      trailing={<FlagStack languages={room.languages} />}
      onPress={onPress}
    />
  );
}
