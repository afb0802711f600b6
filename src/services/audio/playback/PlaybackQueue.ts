import { createEmitter } from '../../../utils/createEmitter';
import type { ActivePlayback, AudioRoute, Clip, PlaybackRequest, PlaybackResult } from '../types';
import type { PlayClip } from './types';

interface Entry {
  request: PlaybackRequest;
  /** Undefined while the clip is loading. */
  clip?: Clip;
  abortController: AbortController;
  resolve: (result: PlaybackResult) => void;
}

/** Plays clips one at a time, in the order of `enqueue`. It uses no timers. */
export class PlaybackQueue {
  private readonly changes = createEmitter();
  private readonly holds = new Set<symbol>();
  private waitingEntries: Entry[] = [];
  private playingEntry: Entry | null = null;
  private active: ActivePlayback | null = null;
  private defaultSpeed = 1;

  constructor(
    private readonly playClip: PlayClip,
    private readonly getRoute: () => AudioRoute,
  ) {}

  /** Includes a clip that is still starting, so the echo guard covers its first sample. */
  readonly getActive = (): ActivePlayback | null => this.active;
  /** Listeners are called after a clip has started, so that their renders cannot delay it. */
  readonly subscribe = this.changes.subscribe;

  setDefaultSpeed(speed: number): void {
    this.defaultSpeed = speed;
  }

  /** Never rejects: a clip that fails to load or to play gives `failed`. */
  enqueue(request: PlaybackRequest): Promise<PlaybackResult> {
    return new Promise((resolve) => {
      const entry: Entry = { request, resolve, abortController: new AbortController() };
      this.waitingEntries.push(entry);
      Promise.resolve(request.clip).then(
        (clip) => {
          if (!clip) return this.removeWaiting((other) => other === entry, 'unavailable');
          entry.clip = clip;
          this.playNext();
        },
        () => this.removeWaiting((other) => other === entry, 'failed'),
      );
    });
  }

  /** Stops the playing clip and removes the waiting ones: all of them, or those of `groupId`. */
  stop(groupId?: string): void {
    const isMatch = (entry: Entry) => groupId === undefined || entry.request.groupId === groupId;
    if (this.playingEntry && isMatch(this.playingEntry)) this.playingEntry.abortController.abort();
    this.removeWaiting(isMatch, 'stopped');
  }

  /** No clip starts until the returned function is called. The playing clip continues. */
  hold(): () => void {
    const hold = Symbol('hold');
    this.holds.add(hold);
    return () => {
      this.holds.delete(hold);
      this.playNext();
    };
  }

  private removeWaiting(isMatch: (entry: Entry) => boolean, result: PlaybackResult): void {
    this.waitingEntries.filter(isMatch).forEach((entry) => entry.resolve(result));
    this.waitingEntries = this.waitingEntries.filter((entry) => !isMatch(entry));
    this.playNext();
  }

  private playNext(): void {
    if (this.playingEntry) return;
    const [entry] = this.waitingEntries;
    if (!entry?.clip || this.holds.size > 0) {
      this.clearActive();
      return;
    }

    this.waitingEntries.shift();
    this.playingEntry = entry;
    void this.playEntry(entry, entry.clip).then((result) => {
      this.playingEntry = null;
      entry.resolve(result);
      this.playNext();
    });
  }

  private clearActive(): void {
    if (!this.active) return;
    this.active = null;
    this.changes.emit();
  }

  private async playEntry({ request, abortController }: Entry, clip: Clip): Promise<PlaybackResult> {
    const { output = 'system', speed = this.defaultSpeed, groupId } = request;
    // Speech for the earphones is private, so it never falls back to the loudspeaker.
    if (output === 'earphones' && this.getRoute().earphones === 'absent') return 'unavailable';

    // Phones report a Bluetooth speaker as earphones, so the system's output always counts as audible.
    this.active = { groupId, isAudibleToMicrophone: output !== 'earphones' };
    const onStart = () => {
      this.changes.emit();
      request.onStart?.();
    };
    try {
      return await this.playClip(clip, { output, speed, onStart, signal: abortController.signal });
    } catch {
      return 'failed';
    }
  }
}
