import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../src/components/AppText';
import { IconButton } from '../src/components/IconButton';
import { colors, spacing } from '../src/constants/theme';
import { useAppFonts } from '../src/hooks/useAppFonts';
import { NOTICE_DISMISSED_KEY } from './noticeStorageKey';

const RETRY_DELAY_MS = 2000;

async function fetchFakeEngines(apiUrl: string): Promise<string[]> {
  if (await AsyncStorage.getItem(NOTICE_DISMISSED_KEY)) {
    return [];
  }
  const response = await fetch(`${apiUrl}/dev/engines`);
  const { fakes }: { fakes: string[] } = await response.json();
  return fakes;
}

export function FakeEnginesNotice({ apiUrl }: { apiUrl: string }) {
  const insets = useSafeAreaInsets();
  const areFontsLoaded = useAppFonts();
  const [fakeEngines, setFakeEngines] = useState<string[]>([]);

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    // The API can still be starting when the app first loads.
    function loadFakeEngines() {
      fetchFakeEngines(apiUrl).then(setFakeEngines, () => {
        timeout = setTimeout(loadFakeEngines, RETRY_DELAY_MS);
      });
    }
    loadFakeEngines();
    return () => clearTimeout(timeout);
  }, [apiUrl]);

  if (fakeEngines.length === 0 || !areFontsLoaded) {
    return null;
  }

  function dismissNotice() {
    setFakeEngines([]);
    void AsyncStorage.setItem(NOTICE_DISMISSED_KEY, 'true');
  }

  const isInterpretationFake = fakeEngines.some((name) => ['speech_to_text', 'translator'].includes(name));
  const summary = isInterpretationFake
    ? 'Fake engines: speech and translations are canned.'
    : `Fake engines: ${fakeEngines.join(', ')}.`;

  return (
    <View style={[styles.notice, { paddingTop: insets.top }]}>
      <AppText variant="caption" color={colors.amber} language="en" style={styles.text}>
        {`${summary} To connect real ones, see docs/engines.md.`}
      </AppText>
      <IconButton
        icon="close"
        variant="plain"
        accessibilityLabel="Dismiss the notice about fake engines"
        onPress={dismissNotice}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.gutter,
    paddingEnd: spacing.sm,
    backgroundColor: colors.backgroundDeep,
  },
  text: { flex: 1 },
});
