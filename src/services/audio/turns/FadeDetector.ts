import { measureLevelDb, toFrameCount } from '../pcm';

const SPEECH_PROBABILITY = 0.5;
const FADE_DEPTH_DB = 20;
const PEAK_DECAY_DB_PER_FRAME = 2 / toFrameCount(1000);
/** After this long the probability decides again, so softer speech still resumes the turn. */
const MAX_FADE_FRAME_COUNT = toFrameCount(256);

/**
 * Silero reports speech for about 100 ms after a voice has faded. The level shows the end at once,
 * which starts speculation that much earlier.
 */
export class FadeDetector {
  private peakLevelDb = -Infinity;
  private fadedFrameCount = 0;

  /** Returns `probability`, or 0 just after the level has fallen far below the recent speech. */
  adjustProbability(frame: Int16Array, probability: number): number {
    const levelDb = measureLevelDb(frame);
    this.peakLevelDb -= PEAK_DECAY_DB_PER_FRAME;
    if (probability >= SPEECH_PROBABILITY) this.peakLevelDb = Math.max(this.peakLevelDb, levelDb);

    const isFaded = levelDb < this.peakLevelDb - FADE_DEPTH_DB;
    this.fadedFrameCount = isFaded ? this.fadedFrameCount + 1 : 0;
    return isFaded && this.fadedFrameCount <= MAX_FADE_FRAME_COUNT ? 0 : probability;
  }
}
