import type { CaptureErrorCode } from './types';

export class CaptureError extends Error {
  constructor(
    readonly code: CaptureErrorCode,
    cause?: unknown,
  ) {
    super(`Audio capture failed: ${code}`, { cause });
    this.name = 'CaptureError';
  }
}

export function getCaptureErrorCode(error: unknown): CaptureErrorCode {
  return error instanceof CaptureError ? error.code : 'microphone_unavailable';
}
