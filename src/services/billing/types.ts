import type { StoreOffer, StorePurchase } from '../../../modules/store-billing';
import type { PlanResponse } from '../../api/generated';

export type { StoreOffer };

/** The store that sells Plus on this device. */
export interface StoreClient {
  name: PlanResponse['stores'][number];
  /** The store's page for changing or cancelling a subscription. */
  managementUrl: string;
  getOffer(productId: string): Promise<StoreOffer>;
  purchase(productId: string, userId: string): Promise<StorePurchase>;
  listOwnedReceipts(productId: string): Promise<string[]>;
  /** Receipts that the server has not confirmed yet. */
  listUnfinishedReceipts(productId: string): Promise<string[]>;
  finishPurchases(productId: string): Promise<void>;
  /** Calls `listener` when a purchase completes outside `purchase`. */
  subscribeToReceipts(listener: () => void): () => void;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'notFound';
