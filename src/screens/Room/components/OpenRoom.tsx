import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RoomResponse } from '../../../api/generated';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { stopMicrophone } from '../../../stores/rooms/roomMicrophoneStore';
import { useFileAnnouncements } from '../hooks/useFileAnnouncements';
import type { OpenOverlay } from '../roomOverlay';
import { styles } from '../styles/RoomScreen.styles';
import { CallBanner } from './CallButtons';
import { DialectPractice } from './DialectPractice';
import { ParticipantStrip } from './ParticipantStrip';
import { RoomBanners } from './RoomBanners';
import { RoomControls } from './RoomControls';
import { RoomFeed } from './RoomFeed';

/** The content of a room in which the user can speak. */
export function OpenRoom({ room, openOverlay }: { room: RoomResponse; openOverlay: OpenOverlay }) {
  const { t } = useTranslation();
  const [isPracticing, setIsPracticing] = useState(false);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useFileAnnouncements(openOverlay);

  function switchPanel(isPractice: boolean) {
    void stopMicrophone();
    setIsPracticing(isPractice);
  }

  return (
    <>
      <ParticipantStrip room={room} openOverlay={openOverlay} />
      <RoomBanners room={room} openOverlay={openOverlay} />
      <CallBanner room={room} />
      {room.dialect && (
        <SegmentedControl
          accessibilityLabel={t(`dialects.names.${room.dialect}`)}
          options={[
            { value: false, label: t('rooms.feed.title') },
            { value: true, label: t('dialects.phrases') },
          ]}
          value={isPracticing}
          onChange={switchPanel}
          style={styles.panelSwitch}
        />
      )}
      {room.dialect && isPracticing ? (
        <DialectPractice dialect={room.dialect} />
      ) : (
        <>
          <RoomFeed room={room} onInvite={() => openOverlay('invite')} />
          <RoomControls room={room} openOverlay={openOverlay} />
        </>
      )}
    </>
  );
}
