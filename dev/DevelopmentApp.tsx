import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../App';
import type { Services } from '../src/services/services';
import { FakeEnginesNotice } from './FakeEnginesNotice';

/** The notice takes its own row above the app, so that it covers no control. */
export function DevelopmentApp({ services }: { services: Services }) {
  return (
    <SafeAreaProvider>
      <FakeEnginesNotice apiUrl={services.apiUrl} />
      <App services={services} />
    </SafeAreaProvider>
  );
}
