import { z } from 'zod';
import { create } from 'zustand';

import { type Capabilities, getCapabilities } from '../api/generated';
import type { LanguageCode } from '../constants/languages';
import { listPhoneVoiceLanguages } from '../services/audio/playback/phoneVoice';
import { DEVICE_OWNER } from '../services/storage/deviceStorage';
import { createStoredValue } from '../services/storage/storedValue';
import { subscribeToReconnection } from './connectivityStore';
import { registerUserStore } from './userStores';

export type SpeechOutput = 'server' | 'phone' | 'textOnly';

export interface CapabilitiesState {
  /** Null until the server has answered once on this device. */
  capabilities: Capabilities | null;
  phoneVoiceLanguages: readonly string[];
  /** Never rejects: the last known answer remains. */
  loadCapabilities(): Promise<void>;
}

const storedCapabilities = createStoredValue<Capabilities>('capabilities', {
  version: 1,
  schema: z.object({
    languages: z.record(
      z.string(),
      z.object({ voices: z.array(z.string()), isRecognitionWeak: z.boolean() }),
    ),
    features: z.object({ songs: z.boolean(), calls: z.boolean(), email: z.boolean(), billing: z.boolean() }),
  }),
});

async function loadServerCapabilities(): Promise<void> {
  const { data } = await getCapabilities();
  useCapabilitiesStore.setState({ capabilities: data });
  await storedCapabilities.write(DEVICE_OWNER, data);
}

async function loadPhoneVoices(): Promise<void> {
  useCapabilitiesStore.setState({ phoneVoiceLanguages: await listPhoneVoiceLanguages() });
}

async function loadCapabilities(): Promise<void> {
  // A browser without voices never answers, so only the server is awaited.
  loadPhoneVoices().catch(() => undefined);
  await loadServerCapabilities().catch(() => undefined);
}

/** What the server's engines and the device's own voices can do. */
export const useCapabilitiesStore = create<CapabilitiesState>(() => ({
  capabilities: null,
  phoneVoiceLanguages: [],
  loadCapabilities,
}));

/** Assumes a server voice until the capabilities are known. */
export function getSpeechOutput(state: CapabilitiesState, language: LanguageCode): SpeechOutput {
  if (state.capabilities?.languages[language]?.voices.length !== 0) return 'server';
  return state.phoneVoiceLanguages.includes(language) ? 'phone' : 'textOnly';
}

export function isRecognitionWeak(state: CapabilitiesState, language: LanguageCode): boolean {
  return state.capabilities?.languages[language]?.isRecognitionWeak ?? false;
}

/** Assumes that the server has `feature` until the capabilities are known. */
export function useHasFeature(feature: keyof Capabilities['features']): boolean {
  return useCapabilitiesStore((state) => state.capabilities?.features[feature] ?? true);
}

registerUserStore({
  async load() {
    useCapabilitiesStore.setState({ capabilities: await storedCapabilities.read(DEVICE_OWNER) });
    void loadCapabilities();
  },
  // The capabilities describe the server and the device, and hold no user data.
  reset() {},
});

subscribeToReconnection(() => void loadCapabilities());
