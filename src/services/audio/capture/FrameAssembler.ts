import { FRAME_SAMPLE_COUNT, SAMPLE_RATE, toInt16Samples } from '../pcm';

/** Converts input blocks of any length and sample rate into 16 kHz frames of a fixed length. */
export class FrameAssembler {
  private readonly frame = new Float32Array(FRAME_SAMPLE_COUNT);
  private frameLength = 0;
  private inputSum = 0;
  private inputCount = 0;
  private phase = 0;

  constructor(private readonly onFrame: (frame: Int16Array) => void) {}

  /** Each output sample is the mean of the input samples that it spans, which limits aliasing. */
  pushSamples(samples: Float32Array, sampleRate: number): void {
    for (const sample of samples) {
      this.inputSum += sample;
      this.inputCount += 1;
      this.phase += SAMPLE_RATE;
      if (this.phase < sampleRate) continue;

      const mean = this.inputSum / this.inputCount;
      this.inputSum = 0;
      this.inputCount = 0;
      for (; this.phase >= sampleRate; this.phase -= sampleRate) this.appendSample(mean);
    }
  }

  private appendSample(sample: number): void {
    this.frame[this.frameLength] = sample;
    this.frameLength += 1;
    if (this.frameLength < FRAME_SAMPLE_COUNT) return;
    this.frameLength = 0;
    this.onFrame(toInt16Samples(this.frame));
  }
}
