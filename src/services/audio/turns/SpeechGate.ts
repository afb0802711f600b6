/** `onset` can start or resume a turn; `sustain` can only prolong speech that is in progress. */
export type FrameClass = 'onset' | 'sustain' | 'silence';

export class SpeechGate {
  classifyFrame(_frame: Int16Array, probability: number): FrameClass {
    if (probability >= 0.8) return 'onset';
    return probability >= 0.5 ? 'sustain' : 'silence';
  }
}
