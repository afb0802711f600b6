import { createSerialQueue } from '../../../utils/createSerialQueue';
import { CaptureError, getCaptureErrorCode } from '../CaptureError';
import { measureMeterLevel } from '../pcm';
import type { CaptureOptions } from '../types';
import { FrameAssembler } from './FrameAssembler';
import { inputDevice } from './inputDevice';
import { microphonePermission } from './permission';
import type { Input, InputOptions } from './types';

export interface FrameCaptureOptions extends CaptureOptions {
  onFrame: (frame: Int16Array) => void;
}

export interface Capture {
  /** No frame is delivered after this call. Never rejects. */
  stop(): Promise<void>;
}

/** Opening and closing are serialized, because the platforms have one recorder and one session. */
const enqueueDeviceOperation = createSerialQueue();
let interruptActiveCapture: (() => void) | undefined;
let closeActiveInput: (() => Promise<void>) | undefined;

async function openInput(options: InputOptions): Promise<Input> {
  try {
    const input = await inputDevice.open(options);
    if (options.source !== 'browserTab') microphonePermission.setState('granted');
    return input;
  } catch (error) {
    const code = getCaptureErrorCode(error);
    if (code === 'permission_denied') microphonePermission.setState('denied');
    throw new CaptureError(code, error);
  }
}

/** Delivers 32 ms frames until stopped. Starting a capture interrupts the previous one. */
export function startCapture(options: FrameCaptureOptions): Promise<Capture> {
  let isStopped = false;
  let input: Input | undefined;

  const assembler = new FrameAssembler((frame) => {
    if (isStopped) return;
    options.onLevel?.(measureMeterLevel(frame));
    options.onFrame(frame);
  });

  async function closeInput(): Promise<void> {
    const closingInput = input;
    input = undefined;
    // The system has already closed an interrupted input, so a failure here needs no handling.
    await closingInput?.close().catch(() => undefined);
  }

  function stop(): Promise<void> {
    if (!isStopped) options.onLevel?.(0);
    isStopped = true;
    return enqueueDeviceOperation(closeInput);
  }

  function interrupt(): void {
    if (isStopped) return;
    void stop();
    options.onInterruption?.();
  }

  return enqueueDeviceOperation(async () => {
    interruptActiveCapture?.();
    await closeActiveInput?.();
    input = await openInput({
      source: options.source,
      backgroundNotice: options.backgroundNotice,
      onSamples: (samples, sampleRate) => assembler.pushSamples(samples, sampleRate),
      onInterruption: interrupt,
    });
    interruptActiveCapture = interrupt;
    closeActiveInput = closeInput;
    return { stop };
  });
}
