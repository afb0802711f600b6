import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { useInterpreterDraftStore } from '../../../stores/interpreterDraftStore';
import { closeSession, openSession, pauseCapture } from '../../../stores/interpreterStore';

/** Keeps a session open while the screen has focus, and pauses capture in the background. */
export function useInterpreterSession(): void {
  const isDraftLoaded = useInterpreterDraftStore((state) => state.isLoaded);

  useFocusEffect(
    useCallback(() => {
      if (!isDraftLoaded) return undefined;
      openSession();
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'background') pauseCapture('interruption');
      });
      return () => {
        subscription.remove();
        closeSession();
      };
    }, [isDraftLoaded]),
  );
}
