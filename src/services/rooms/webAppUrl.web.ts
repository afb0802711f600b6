import type { GetWebAppUrl } from './types';

export const getWebAppUrl: GetWebAppUrl = () => window.location.origin;
