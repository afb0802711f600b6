import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createStoreClient } from './src/services/billing/createStoreClient';
import { createCrashReporter } from './src/services/crashReports/createCrashReporter';
import type { Services } from './src/services/services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error("EXPO_PUBLIC_API_URL is not set. Set it to the server's address and build again.");
}

const services: Services = {
  apiUrl: apiUrl.replace(/\/$/, ''),
  store: createStoreClient(),
  crashReporter: createCrashReporter(),
};

registerRootComponent(() => createElement(App, { services }));
