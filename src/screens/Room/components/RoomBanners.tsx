import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RoomResponse } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { spacing } from '../../../constants/theme';
import { dismissRefusedJoin, selectIsHost, useRoomStore } from '../../../stores/rooms/roomStore';
import type { OpenOverlay } from '../roomOverlay';

export function RoomBanners({ room, openOverlay }: { room: RoomResponse; openOverlay: OpenOverlay }) {
  const { t } = useTranslation();
  const isReconnecting = useRoomStore((state) => state.status === 'reconnecting');
  const hasRefusedJoin = useRoomStore((state) => state.hasRefusedJoin && selectIsHost(state));

  if (isReconnecting) {
    return (
      <Banner tone="warning" icon="cloud-offline" message={t('common.noConnection')} style={styles.banner} />
    );
  }
  if (!hasRefusedJoin) {
    return null;
  }
  const needsUpgrade = room.hostPlan === 'free' && room.capacity >= room.maxCapacity;
  return (
    <Banner
      tone="warning"
      icon="people"
      message={t('rooms.full.hostNotice')}
      action={{
        label: t('rooms.full.makeSpace'),
        onPress: () => openOverlay(needsUpgrade ? 'capacityUpgrade' : 'people'),
      }}
      onDismiss={dismissRefusedJoin}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter },
});
