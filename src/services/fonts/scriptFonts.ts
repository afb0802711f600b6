import { loadAsync } from 'expo-font';
import { createStore } from 'zustand/vanilla';

import { SCRIPT_FONTS } from '../../constants/fonts';
import type { Script } from '../../constants/languages';
import type { FontWeight } from '../../constants/theme';

export const loadedScriptsStore = createStore<Partial<Record<Script, true>>>(() => ({}));

const requestedScripts = new Set<Script>();

export function getScriptFontFamily(script: Script, fontWeight: FontWeight): string {
  return `NotoSans-${script}-${fontWeight === '400' ? 'regular' : 'bold'}`;
}

/** Loads the bundled font of `script` once. Never rejects: the system font remains on failure. */
export async function loadScriptFont(script: Script): Promise<void> {
  const font = SCRIPT_FONTS[script];
  if (!font || requestedScripts.has(script)) return;
  requestedScripts.add(script);
  try {
    await loadAsync({
      [getScriptFontFamily(script, '400')]: font.regular,
      [getScriptFontFamily(script, '700')]: font.bold,
    });
    loadedScriptsStore.setState({ [script]: true });
  } catch {
    requestedScripts.delete(script);
  }
}
