import { FRAME_SAMPLE_COUNT, SAMPLE_RATE, toFloatSamples } from '../pcm';

const CONTEXT_SAMPLE_COUNT = 64;
const STATE_SHAPE = [2, 1, 128];
const STATE_LENGTH = 256;

// These three types are the part of the ONNX Runtime API that its phone, browser and Node builds share.
interface OnnxTensor {
  readonly data: unknown;
}

interface TensorConstructor<Tensor> {
  new (data: Float32Array, shape: number[]): Tensor;
  new (data: BigInt64Array, shape: number[]): Tensor;
}

interface InferenceSession<Tensor> {
  run(inputs: Record<string, Tensor>): Promise<Record<string, OnnxTensor>>;
}

/** Returns the speech probability of one frame. Await each call: the model is recurrent. */
export type FrameScorer = (frame: Int16Array) => Promise<number>;

export interface VoiceDetector {
  /** Each audio stream needs its own scorer. */
  createScorer(): FrameScorer;
}

export type LoadSilero = () => Promise<VoiceDetector>;

function readOutput(outputs: Record<string, OnnxTensor>, name: string): Float32Array {
  const data = outputs[name]?.data;
  if (!(data instanceof Float32Array)) throw new Error(`Silero output "${name}" is not float32`);
  return data;
}

export function createSileroDetector<RuntimeTensor>(
  session: InferenceSession<RuntimeTensor>,
  Tensor: TensorConstructor<NoInfer<RuntimeTensor>>,
): VoiceDetector {
  const sampleRate = new Tensor(BigInt64Array.of(BigInt(SAMPLE_RATE)), []);

  function createScorer(): FrameScorer {
    const input = new Float32Array(CONTEXT_SAMPLE_COUNT + FRAME_SAMPLE_COUNT);
    const state = new Float32Array(STATE_LENGTH);
    return async (frame) => {
      input.copyWithin(0, FRAME_SAMPLE_COUNT);
      input.set(toFloatSamples(frame), CONTEXT_SAMPLE_COUNT);
      const outputs = await session.run({
        input: new Tensor(input, [1, input.length]),
        state: new Tensor(state, STATE_SHAPE),
        sr: sampleRate,
      });
      state.set(readOutput(outputs, 'stateN'));
      return readOutput(outputs, 'output')[0] ?? 0;
    };
  }

  return { createScorer };
}
