import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, ScrollView } from 'react-native';

import type { RoomResponse } from '../../../api/generated';
import { useCallStore } from '../../../stores/callStore';
import { getCurrentUserId } from '../../../stores/userStores';
import { styles, TILE_GAP } from '../styles/CallScreen.styles';
import { MemberTile } from './MemberTile';

const MIN_TILE_HEIGHT = 112;

function getTileSize(tileCount: number, area: Pick<LayoutRectangle, 'width' | 'height'>) {
  const columnCount = tileCount > 8 ? 3 : tileCount > 2 ? 2 : 1;
  const rowCount = Math.ceil(tileCount / columnCount);
  const divideLength = (length: number, count: number) => Math.floor((length + TILE_GAP) / count - TILE_GAP);
  return {
    width: Math.max(0, divideLength(area.width, columnCount)),
    height: Math.max(MIN_TILE_HEIGHT, divideLength(area.height, rowCount)),
  };
}

export function MemberGrid({ room }: { room: RoomResponse }) {
  const { t } = useTranslation();
  const call = useCallStore();
  const [area, setArea] = useState({ width: 0, height: 0 });
  const ownUserId = getCurrentUserId();

  // The user's own tile follows the devices, so it shows before the server has answered.
  const tiles = room.participants.flatMap(({ userId, displayName, language }) => {
    const member = call.members.find((candidate) => candidate.userId === userId);
    const shared = { userId, language, isSpeaking: !!member && call.speakingMemberIds.includes(member.id) };
    if (userId === ownUserId) {
      const isMirrored = call.cameraFacing === 'user';
      return { ...shared, name: t('common.you'), isMuted: call.isMuted, track: call.cameraTrack, isMirrored };
    }
    if (!member) return [];
    const track = (member.isCameraOn && call.videoTracksByMemberId[member.id]) || null;
    return { ...shared, name: displayName, isMuted: member.isMuted, track, isMirrored: false };
  });
  const size = getTileSize(tiles.length, area);

  return (
    <ScrollView
      tabIndex={0}
      onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
      contentContainerStyle={styles.grid}
      style={styles.stage}
    >
      {tiles.map(({ userId, ...tile }) => (
        <MemberTile key={userId} {...tile} size={size} />
      ))}
    </ScrollView>
  );
}
