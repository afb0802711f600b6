import type { GetWebAppUrl } from './types';

export const getWebAppUrl: GetWebAppUrl = () => process.env.EXPO_PUBLIC_WEB_URL?.replace(/\/$/, '');
