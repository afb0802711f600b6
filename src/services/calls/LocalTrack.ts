import { createSerialQueue } from '../../utils/createSerialQueue';
import { webRtc } from './webRtc';

/** The call's microphone or camera. It outlives connections, and follows the current sender. */
export class LocalTrack {
  private track: MediaStreamTrack | null = null;
  private sender: RTCRtpSender | null = null;
  private isEnabled = true;
  private readonly runSerially = createSerialQueue();

  constructor(private readonly onChange: (track: MediaStreamTrack | null) => void = () => undefined) {}

  /** Releases the previous device first, because a phone cannot open both cameras at once. */
  capture(constraints: MediaStreamConstraints): Promise<void> {
    return this.runSerially(async () => {
      await this.replaceTrack(null);
      await this.replaceTrack(await webRtc.captureTrack(constraints));
    });
  }

  release(): Promise<void> {
    return this.runSerially(() => this.replaceTrack(null));
  }

  attachSender(sender: RTCRtpSender): Promise<void> {
    this.sender = sender;
    return this.runSerially(() => sender.replaceTrack(this.track));
  }

  detachSender(): void {
    this.sender = null;
  }

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    if (this.track) this.track.enabled = isEnabled;
  }

  private async replaceTrack(track: MediaStreamTrack | null): Promise<void> {
    const previousTrack = this.track;
    this.track = track;
    if (track) track.enabled = this.isEnabled;
    this.onChange(track);
    try {
      await this.sender?.replaceTrack(track);
    } finally {
      if (previousTrack) webRtc.releaseTrack(previousTrack);
    }
  }
}
