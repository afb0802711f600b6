import { type CSSProperties, useEffect, useRef } from 'react';

import type { VideoViewProps } from './VideoView.types';

const FILL_STYLE: CSSProperties = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };
const MIRRORED_STYLE: CSSProperties = { ...FILL_STYLE, transform: 'scaleX(-1)' };

export function VideoView({ track, isMirrored }: VideoViewProps) {
  const elementRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (elementRef.current) elementRef.current.srcObject = new MediaStream([track]);
  }, [track]);
  return (
    <video
      ref={elementRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={isMirrored ? MIRRORED_STYLE : FILL_STYLE}
    />
  );
}
