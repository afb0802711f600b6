import { CaptureError } from '../CaptureError';
import { FRAME_SAMPLE_COUNT, SAMPLE_RATE } from '../pcm';
import { openOutput } from '../playback/bufferPlayer.web';
import type { Input, InputDevice, InputOptions } from './types';

const PROCESSOR_NAME = 'capture';

// Metro cannot bundle a worklet, so its source is loaded from a blob URL.
const PROCESSOR_SOURCE = `
registerProcessor('${PROCESSOR_NAME}', class extends AudioWorkletProcessor {
  block = new Float32Array(${FRAME_SAMPLE_COUNT});
  length = 0;
  process([[channel]]) {
    for (const sample of channel ?? []) {
      this.block[this.length++] = sample;
      if (this.length === this.block.length) {
        this.port.postMessage(this.block);
        this.length = 0;
      }
    }
    return true;
  }
});`;

// Gain control clips loud speech, and both filters distort the levels that the speech gate compares.
const UNPROCESSED_AUDIO = { autoGainControl: false, noiseSuppression: false };

function isNotAllowed(error: unknown): boolean {
  return error instanceof DOMException && error.name === 'NotAllowedError';
}

function stopTracks(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

async function openMicrophoneStream(): Promise<MediaStream> {
  try {
    return await navigator.mediaDevices.getUserMedia({
      audio: { ...UNPROCESSED_AUDIO, echoCancellation: true, channelCount: 1 },
    });
  } catch (error) {
    throw new CaptureError(isNotAllowed(error) ? 'permission_denied' : 'microphone_unavailable', error);
  }
}

async function openTabStream(): Promise<MediaStream> {
  // Browsers share a tab's audio only together with its video.
  const stream = await navigator.mediaDevices
    .getDisplayMedia({ video: true, audio: { ...UNPROCESSED_AUDIO, echoCancellation: false } })
    .catch((error: unknown) => {
      throw new CaptureError('tab_audio_unavailable', error);
    });
  if (stream.getAudioTracks().length === 0) {
    stopTracks(stream);
    throw new CaptureError('tab_audio_unavailable');
  }
  return stream;
}

function createSource(stream: MediaStream): { context: AudioContext; source: AudioNode } {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  try {
    return { context, source: context.createMediaStreamSource(stream) };
  } catch {
    // Firefox connects a stream only to a context with the device's own sample rate.
    void context.close();
    const deviceRateContext = new AudioContext();
    return { context: deviceRateContext, source: deviceRateContext.createMediaStreamSource(stream) };
  }
}

async function createProcessor(context: AudioContext): Promise<AudioWorkletNode> {
  const url = URL.createObjectURL(new Blob([PROCESSOR_SOURCE], { type: 'text/javascript' }));
  await context.audioWorklet.addModule(url).finally(() => URL.revokeObjectURL(url));
  return new AudioWorkletNode(context, PROCESSOR_NAME, {
    numberOfOutputs: 0,
    channelCount: 1,
    channelCountMode: 'explicit',
  });
}

async function open(options: InputOptions): Promise<Input> {
  const stream = await (options.source === 'browserTab' ? openTabStream() : openMicrophoneStream());
  const { context, source } = createSource(stream);
  const close = async () => {
    stopTracks(stream);
    await context.close();
  };

  try {
    const processor = await createProcessor(context);
    processor.port.onmessage = ({ data }: MessageEvent<Float32Array>) =>
      options.onSamples(data, context.sampleRate);
    source.connect(processor);
    await context.resume();
  } catch (error) {
    await close();
    throw error;
  }

  // A capture is usually followed by its spoken translation.
  openOutput();

  for (const track of stream.getAudioTracks()) {
    track.onended = options.onInterruption;
    // Mobile browsers mute the microphone during a phone call. A silent tab may also report `mute`.
    if (options.source !== 'browserTab') track.onmute = options.onInterruption;
  }
  return { close };
}

export const inputDevice: InputDevice = {
  canCaptureBrowserTab: typeof navigator.mediaDevices?.getDisplayMedia === 'function',
  open,
  async readPermission() {
    try {
      const { state } = await navigator.permissions.query({ name: 'microphone' });
      return state === 'prompt' ? 'undetermined' : state;
    } catch {
      // Older browsers cannot query this permission.
      return 'undetermined';
    }
  },
  async requestPermission() {
    try {
      stopTracks(await openMicrophoneStream());
      return true;
    } catch (error) {
      // A missing device is not a refusal; the next capture reports it.
      return !(error instanceof CaptureError && error.code === 'permission_denied');
    }
  },
};
