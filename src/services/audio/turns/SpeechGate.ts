import { measureLevelDb, toFrameCount } from '../pcm';

/** `onset` can start or resume a turn; `sustain` can only prolong speech that is in progress. */
export type FrameClass = 'onset' | 'sustain' | 'silence';

const ONSET_PROBABILITY = 0.8;
const SUSTAIN_PROBABILITY = 0.45;

/** The background level is this percentile of the recent frame levels. */
const BACKGROUND_PERCENTILE = 0.2;
const LEVEL_WINDOW_FRAME_COUNT = toFrameCount(15_000);
const FOREGROUND_MARGIN_DB = 5;
/** The soft end of a word stays speech for this long after the last foreground frame. */
const HANGOVER_FRAME_COUNT = toFrameCount(384);

/** Only a stretch this long without a foreground frame is taken as a sample of the background. */
const BACKGROUND_DELAY_FRAME_COUNT = toFrameCount(640);
const BACKGROUND_AVERAGE_FRAME_COUNT = toFrameCount(1440);
/** Above this mean speech probability, the background consists of voices. */
const BABBLE_PROBABILITY = 0.35;
/** Babble is assumed until the background has been heard. */
const INITIAL_BACKGROUND_PROBABILITY = 0.5;

/**
 * Decides which frames are the speech of a person at the phone. Silero alone separates speech from
 * machinery and traffic, but it also accepts background talkers. Among those, speech must also be
 * louder than the background. The margin is relative, so a quiet speaker in a quiet room passes.
 */
export class SpeechGate {
  private readonly recentLevelsDb: number[] = [];
  private previousPower: number | undefined;
  private framesSinceForeground = Infinity;
  private backgroundProbability = INITIAL_BACKGROUND_PROBABILITY;

  classifyFrame(frame: Int16Array, probability: number): FrameClass {
    const isForeground = this.trackLevel(frame);
    this.framesSinceForeground = isForeground ? 0 : this.framesSinceForeground + 1;
    if (this.framesSinceForeground > BACKGROUND_DELAY_FRAME_COUNT) {
      this.backgroundProbability +=
        (probability - this.backgroundProbability) / BACKGROUND_AVERAGE_FRAME_COUNT;
    }

    const isBabble = this.backgroundProbability >= BABBLE_PROBABILITY;
    if (isBabble && this.framesSinceForeground > HANGOVER_FRAME_COUNT) return 'silence';
    if (probability >= ONSET_PROBABILITY && (isForeground || !isBabble)) return 'onset';
    return probability >= SUSTAIN_PROBABILITY ? 'sustain' : 'silence';
  }

  /** Returns whether the level of the last two frames exceeds the background by the margin. */
  private trackLevel(frame: Int16Array): boolean {
    const power = 10 ** (measureLevelDb(frame) / 10);
    const levelDb = 10 * Math.log10((power + (this.previousPower ?? power)) / 2);
    this.previousPower = power;

    this.recentLevelsDb.push(levelDb);
    if (this.recentLevelsDb.length > LEVEL_WINDOW_FRAME_COUNT) this.recentLevelsDb.shift();

    // Counting the quieter frames compares `levelDb` with the percentile without sorting.
    const quieterCount = this.recentLevelsDb.filter((other) => other < levelDb - FOREGROUND_MARGIN_DB).length;
    return quieterCount >= this.recentLevelsDb.length * BACKGROUND_PERCENTILE;
  }
}
