import { concatenateSamples, FRAME_SAMPLE_COUNT, measureLevelDb, toFrameCount } from '../pcm';

export interface Segment {
  samples: Int16Array;
  /** Counted from the start of the capture. */
  startSample: number;
}

export interface SegmenterListener {
  onSegment: (segment: Segment) => void;
  /** The speaker has been silent for long enough that the last sentence is over. */
  onSilence: () => void;
}

interface Frame {
  samples: Int16Array;
  levelDb: number;
  isSpeech: boolean;
}

const SPEECH_PROBABILITY = 0.4;
/** Replaces the probability while the voice detector is loading. */
const SPEECH_LEVEL_DB = -50;

const PRE_ROLL_FRAME_COUNT = toFrameCount(480);
const MIN_FRAME_COUNT = toFrameCount(3500);
const MAX_FRAME_COUNT = toFrameCount(7000);
/** A pause of this length ends a segment at once, so that a short remark is captioned promptly. */
const PAUSE_FRAME_COUNT = toFrameCount(640);
const SENTENCE_END_FRAME_COUNT = toFrameCount(3000);
/** Longer than the closure of a plosive, which is quiet but inside a word. */
const CUT_WINDOW_FRAME_COUNT = toFrameCount(160);
const MIN_SPEECH_FRAME_COUNT = toFrameCount(96);

/** Returns the index at the middle of the quietest window past the minimum length. */
function findQuietestIndex(frames: readonly Frame[]): number {
  let quietest = { index: frames.length, levelSum: Infinity };
  for (let start = MIN_FRAME_COUNT; start + CUT_WINDOW_FRAME_COUNT <= frames.length; start += 1) {
    const window = frames.slice(start, start + CUT_WINDOW_FRAME_COUNT);
    const levelSum = window.reduce((sum, frame) => sum + frame.levelDb, 0);
    if (levelSum < quietest.levelSum) quietest = { index: start + Math.ceil(window.length / 2), levelSum };
  }
  return quietest.index;
}

/**
 * Cuts speech into segments of about 5 s: at a clear pause, or else at the quietest point between
 * the minimum and the maximum length. Silence yields no segment.
 */
export class Segmenter {
  private frames: Frame[] = [];
  private frameCount = 0;
  private silentFrameCount = Infinity;

  constructor(private readonly listener: SegmenterListener) {}

  pushFrame(samples: Int16Array, probability: number | null): void {
    const levelDb = measureLevelDb(samples);
    const isSpeech = probability === null ? levelDb > SPEECH_LEVEL_DB : probability >= SPEECH_PROBABILITY;
    this.frames.push({ samples, levelDb, isSpeech });
    this.frameCount += 1;
    this.silentFrameCount = isSpeech ? 0 : this.silentFrameCount + 1;

    if (!this.frames.some((frame) => frame.isSpeech)) this.frames = this.frames.slice(-PRE_ROLL_FRAME_COUNT);
    else if (this.silentFrameCount >= PAUSE_FRAME_COUNT)
      this.cutAt(this.frames.length - PAUSE_FRAME_COUNT / 2);
    else if (this.frames.length >= MAX_FRAME_COUNT) this.cutAt(findQuietestIndex(this.frames));

    if (this.silentFrameCount === SENTENCE_END_FRAME_COUNT) this.listener.onSilence();
  }

  /** Emits the remaining speech when the capture ends. */
  flush(): void {
    this.cutAt(this.frames.length);
    this.listener.onSilence();
  }

  /** Emits the frames before `index`; the rest begin the next segment. */
  private cutAt(index: number): void {
    const startSample = (this.frameCount - this.frames.length) * FRAME_SAMPLE_COUNT;
    const frames = this.frames.splice(0, index);
    if (frames.filter((frame) => frame.isSpeech).length < MIN_SPEECH_FRAME_COUNT) return;
    this.listener.onSegment({
      samples: concatenateSamples(frames.map((frame) => frame.samples)),
      startSample,
    });
  }
}
