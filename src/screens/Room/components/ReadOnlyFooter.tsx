import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RoomResponse } from '../../../api/generated';
import { ListRow } from '../../../components/ListRow';
import { spacing } from '../../../constants/theme';
import { selectIsHost, useRoomStore } from '../../../stores/rooms/roomStore';

/** Replaces the controls once the room has ended or the user has left it. */
export function ReadOnlyFooter({ room }: { room: RoomResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEnded = room.state === 'ended';
  const hasNote = useRoomStore((state) => isEnded && selectIsHost(state) && state.utterances.length > 0);
  return (
    <ListRow
      icon={hasNote ? 'document-text' : 'lock-closed'}
      title={t(isEnded ? 'rooms.status.ended' : 'rooms.status.left')}
      subtitle={hasNote ? t('rooms.status.endedHost') : undefined}
      onPress={hasNote ? () => navigation.navigate('Tabs', { screen: 'Notes' }, { pop: true }) : undefined}
      style={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  footer: { marginHorizontal: spacing.gutter, marginBottom: spacing.lg },
});
