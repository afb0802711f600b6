import { useRef } from 'react';

import { haptics } from '../services/feedback/haptics';

export type RecordMode = 'tapOrHold' | 'tap' | 'hold';

interface RecordGestureOptions {
  mode: RecordMode;
  isRecording: boolean;
  onStart: () => void;
  onStop: () => void;
}

/** A press that lasts this long is a hold, and its release stops the recording. */
export const HOLD_THRESHOLD_MS = 500;

/** Returns the Pressable handlers of a record button. */
export function useRecordGesture({ mode, isRecording, onStart, onStop }: RecordGestureOptions) {
  const holdStartTime = useRef<number | null>(null);
  const isPressHandled = useRef(false);

  function toggleRecording() {
    if (isRecording) stopRecording();
    else startRecording();
  }

  function startRecording() {
    haptics.startRecording();
    onStart();
  }

  function stopRecording() {
    haptics.stopRecording();
    onStop();
  }

  function handlePressIn() {
    isPressHandled.current = true;
    holdStartTime.current = isRecording ? null : Date.now();
    toggleRecording();
  }

  function handlePressOut() {
    if (holdStartTime.current === null) return;
    const isHold = mode === 'hold' || Date.now() - holdStartTime.current >= HOLD_THRESHOLD_MS;
    holdStartTime.current = null;
    if (isHold) stopRecording();
  }

  /** Screen readers activate without pressing in, so they toggle in every mode. */
  function handlePress() {
    if (!isPressHandled.current) toggleRecording();
    isPressHandled.current = false;
  }

  /** A long press fires no `onPress`. Handling it also suppresses the browser's context menu. */
  function handleLongPress() {
    isPressHandled.current = false;
  }

  if (mode === 'tap') return { onPress: toggleRecording };
  return {
    onPressIn: handlePressIn,
    onPressOut: handlePressOut,
    onPress: handlePress,
    onLongPress: handleLongPress,
  };
}
