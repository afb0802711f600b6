export interface VideoViewProps {
  track: MediaStreamTrack;
  isMirrored: boolean;
}
