import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RoomResponse } from '../../../api/generated';
import { useCameraPermission } from '../../../hooks/useCameraPermission';
import type { CallSession } from '../../../services/calls/CallSession';
import type { CallKind, CameraFacing } from '../../../services/calls/types';
import { showToast } from '../../../services/feedback/toasts';
import { joinCall } from '../../../stores/callStore';
import { stopMicrophone } from '../../../stores/rooms/roomMicrophoneStore';

export interface CallActions {
  setMuted: (isMuted: boolean) => void;
  setSpeakerOn: (isOn: boolean) => void;
  startCamera: (facing?: CameraFacing) => void;
  stopCamera: () => void;
}

/** Stays in the room's call while mounted. A video call starts the camera once it is permitted. */
export function useCall(room: RoomResponse, kind: CallKind, onHangUp: () => void) {
  const { t } = useTranslation();
  const { requestPermission } = useCameraPermission();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const sessionRef = useRef<CallSession | null>(null);

  async function startCamera(facing?: CameraFacing): Promise<void> {
    const isGranted = await requestPermission();
    setIsCameraDenied(!isGranted);
    if (!isGranted) return;
    await sessionRef.current
      ?.startCamera(facing)
      .catch(() => showToast({ tone: 'error', message: t('calls.cameraUnavailable') }));
  }

  const enterCall = useEffectEvent(() => {
    const call = joinCall({ room, kind, onSystemHangUp: onHangUp });
    sessionRef.current = call.session;
    // Android shows one permission prompt at a time, and starting the call may show some.
    if (kind === 'video') void call.started.then(() => startCamera());
    return call.leave;
  });

  useEffect(() => {
    const leaveCall = enterCall();
    return () => {
      leaveCall();
      void stopMicrophone();
    };
  }, []);

  const actions: CallActions = {
    setMuted: (isMuted) => sessionRef.current?.setMuted(isMuted),
    setSpeakerOn: (isOn) => sessionRef.current?.setSpeakerOn(isOn),
    startCamera: (facing) => void startCamera(facing),
    stopCamera: () => void sessionRef.current?.stopCamera(),
  };
  return { actions, isCameraDenied, dismissCameraDenial: () => setIsCameraDenied(false) };
}
