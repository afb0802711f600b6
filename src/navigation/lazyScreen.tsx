import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ComponentType } from 'react';

import { LoadingState } from '../components/LoadingState';
import { OfflineState } from '../components/OfflineState';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { useConnectivityStore } from '../stores/connectivityStore';

interface LazyScreenOptions {
  /** Loads the screen right after the first one, so that the web build can open it offline. */
  isPrefetched?: boolean;
}

const prefetchedLoaders: (() => Promise<unknown>)[] = [];

export function prefetchScreens(): void {
  // A screen that fails here loads again when it opens.
  prefetchedLoaders.forEach((loadScreen) => loadScreen().catch(() => undefined));
}

function LoadFailure({ onRetry }: { onRetry: () => void }) {
  const navigation = useNavigation();
  const onBack = navigation.canGoBack() ? navigation.goBack : undefined;
  return (
    <Screen header={onBack && <ScreenHeader onBack={onBack} />}>
      <OfflineState onRetry={onRetry} />
    </Screen>
  );
}

/** Defers a screen's module until it opens. Unlike React.lazy, it can repeat a failed download. */
export function lazyScreen<ExportName extends string, Props extends object>(
  importModule: () => Promise<Record<ExportName, ComponentType<Props>>>,
  exportName: ExportName,
  { isPrefetched = false }: LazyScreenOptions = {},
): ComponentType<Props> {
  let loadedScreen: ComponentType<Props> | null = null;

  async function loadScreen(): Promise<ComponentType<Props>> {
    loadedScreen = (await importModule())[exportName];
    return loadedScreen;
  }

  if (isPrefetched) {
    prefetchedLoaders.push(loadScreen);
  }

  return function LazyScreen(props: Props) {
    const isOnline = useConnectivityStore((state) => state.isOnline);
    const [LoadedScreen, setLoadedScreen] = useState(() => loadedScreen);
    const [attemptCount, setAttemptCount] = useState(0);
    const [failedAttempt, setFailedAttempt] = useState<number | null>(null);

    useEffect(() => {
      loadScreen().then(
        (screen) => setLoadedScreen(() => screen),
        () => setFailedAttempt(attemptCount),
      );
    }, [attemptCount, isOnline]);

    if (LoadedScreen) {
      return <LoadedScreen {...props} />;
    }
    if (failedAttempt === attemptCount) {
      return <LoadFailure onRetry={() => setAttemptCount(attemptCount + 1)} />;
    }
    return (
      <Screen>
        <LoadingState />
      </Screen>
    );
  };
}
