import type { RemoteAudio } from './types';
import { webRtc } from './webRtc';

/** Plays the other members' audio, and finds their video tracks. */
export class RemoteTracks {
  private audios: RemoteAudio[] = [];
  private volume = 1;

  /** Returns the video tracks by member id. Janus gives a departed member's mid to the next one. */
  update(
    transceivers: RTCRtpTransceiver[],
    memberIdsByMid: Record<string, string>,
  ): Record<string, MediaStreamTrack> {
    const videoTracks: Record<string, MediaStreamTrack> = {};
    this.stop();
    for (const { mid, receiver } of transceivers) {
      const memberId = mid === null ? undefined : memberIdsByMid[mid];
      if (memberId === undefined) continue;
      if (receiver.track.kind === 'video') videoTracks[memberId] = receiver.track;
      else this.audios.push(webRtc.playRemoteAudio(receiver.track));
    }
    this.setVolume(this.volume);
    return videoTracks;
  }

  setVolume(volume: number): void {
    this.volume = volume;
    this.audios.forEach((audio) => audio.setVolume(volume));
  }

  stop(): void {
    this.audios.forEach((audio) => audio.stop());
    this.audios = [];
  }
}
