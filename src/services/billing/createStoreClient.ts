import { Platform } from 'react-native';

import { storeBillingModule } from '../../../modules/store-billing';
import type { StoreClient } from './types';

const APP_STORE = {
  name: 'appStore',
  managementUrl: 'https://apps.apple.com/account/subscriptions',
} as const;
const GOOGLE_PLAY = {
  name: 'googlePlay',
  managementUrl: 'https://play.google.com/store/account/subscriptions',
} as const;

/** Returns null in a browser, which has no store. */
export function createStoreClient(): StoreClient | null {
  const nativeModule = storeBillingModule;
  if (!nativeModule) return null;
  return {
    ...(Platform.OS === 'ios' ? APP_STORE : GOOGLE_PLAY),
    getOffer: (productId) => nativeModule.getOffer(productId),
    purchase: (productId, userId) => nativeModule.purchase(productId, userId),
    listOwnedReceipts: (productId) => nativeModule.listOwnedReceipts(productId),
    listUnfinishedReceipts: (productId) => nativeModule.listUnfinishedReceipts(productId),
    finishPurchases: async (productId) => nativeModule.finishPurchases?.(productId),
    subscribeToReceipts(listener) {
      const subscription = nativeModule.addListener('onReceipt', listener);
      return () => subscription.remove();
    },
  };
}
