import { createStore } from 'zustand/vanilla';

import type { AudioRoute } from '../types';
import { routeMonitor } from './routeMonitor';

const audioRoute = createStore<AudioRoute>(() => routeMonitor.readRoute());
routeMonitor.onChange((route) => audioRoute.setState(route));

export const getAudioRoute = audioRoute.getState;
export const subscribeToAudioRoute = audioRoute.subscribe;
