import type { StoreClient } from '../src/services/billing/types';

/** Sells Plus without payment. The server's fake ReceiptVerifier accepts its receipts. */
export function createFakeStore(): StoreClient {
  let ownedReceipts: string[] = [];
  let unfinishedReceipts: string[] = [];
  return {
    name: 'appStore',
    managementUrl: 'https://apps.apple.com/account/subscriptions',
    getOffer: async () => ({ price: '₩5,900', period: 'P1M' }),
    async purchase(_productId, userId) {
      const receipt = `fake-purchase:${userId}`;
      ownedReceipts = unfinishedReceipts = [receipt];
      return { status: 'purchased', receipt };
    },
    listOwnedReceipts: async () => ownedReceipts,
    listUnfinishedReceipts: async () => unfinishedReceipts,
    async finishPurchases() {
      unfinishedReceipts = [];
    },
    subscribeToReceipts: () => () => undefined,
  };
}
