import type { StoreClient } from './billing/types';
import type { CrashReporter } from './crashReports/types';

/** What an entry point hands to the app. The development entry substitutes its fakes here. */
export interface Services {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  crashReporter: CrashReporter;
  /** Null in a browser, where Plus is not sold. */
  store: StoreClient | null;
}

let currentServices: Services | null = null;

export function setServices(services: Services): void {
  currentServices = services;
}

export function getServices(): Services {
  if (!currentServices) {
    throw new Error('getServices() was called before setServices().');
  }
  return currentServices;
}
