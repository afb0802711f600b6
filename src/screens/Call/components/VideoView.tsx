import { useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { MediaStream, RTCView } from 'react-native-webrtc';

import { toNativeTrack } from '../../../services/calls/webRtc';
import type { VideoViewProps } from './VideoView.types';

export function VideoView({ track, isMirrored }: VideoViewProps) {
  const stream = useMemo(() => new MediaStream([toNativeTrack(track)]), [track]);
  // The call owns the track, so only the stream is released.
  useEffect(() => () => stream.release(false), [stream]);
  return (
    <RTCView
      streamURL={stream.toURL()}
      mirror={isMirrored}
      objectFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}
