import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import type { Services } from '../src/services/services';
import { getDevelopmentApiUrl } from './apiUrl';
import { createFakeStore } from './createFakeStore';
import { DevelopmentApp } from './DevelopmentApp';

const services: Services = {
  apiUrl: getDevelopmentApiUrl(),
  store: createFakeStore(),
  crashReporter: { recordError: (error) => console.error(error) },
};

registerRootComponent(() => createElement(DevelopmentApp, { services }));
