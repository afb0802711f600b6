/** Buys and restores Plus. The device only carries receipts; the server alone sets the plan. */
import { ApiError } from '../api/ApiError';
import { getPlan as requestPlan, submitReceipt, type PlanResponse } from '../api/generated';
import type { PurchaseOutcome, StoreClient, StoreOffer } from '../services/billing/types';
import { getServices } from '../services/services';
import { subscribeToReconnection } from './connectivityStore';
import { refreshProfile } from './profileStore';
import { getCurrentUserId, registerUserStore } from './userStores';

interface Product {
  store: StoreClient;
  productId: string;
}

export async function getPlan(): Promise<PlanResponse> {
  return (await requestPlan()).data;
}

/** Rejects unless the server can verify this device's store, so that nobody pays for nothing. */
async function getProduct(): Promise<Product> {
  const { store } = getServices();
  const { productId, stores } = await getPlan();
  if (!store || !stores.includes(store.name)) {
    throw new ApiError('billing_unavailable');
  }
  return { store, productId };
}

/** Returns whether the account has Plus afterwards. A purchase stays unfinished until the server has it. */
async function submitReceipts(
  { store, productId }: Product,
  receipts: string[],
  isRestore: boolean,
): Promise<boolean> {
  let plan: PlanResponse['plan'] = 'free';
  for (const receipt of receipts) {
    ({ plan } = (await submitReceipt({ body: { store: store.name, receipt, isRestore } })).data);
  }
  if (receipts.length > 0) {
    await store.finishPurchases(productId);
    await refreshProfile();
  }
  return plan === 'plus';
}

export async function getOffer(): Promise<StoreOffer> {
  const { store, productId } = await getProduct();
  return store.getOffer(productId);
}

export async function purchase(): Promise<PurchaseOutcome> {
  const product = await getProduct();
  const result = await product.store.purchase(product.productId, getCurrentUserId() ?? '');
  if (result.status === 'owned') {
    return restore();
  }
  if (result.status !== 'purchased') {
    return result.status;
  }
  return (await submitReceipts(product, [result.receipt], false)) ? 'purchased' : 'pending';
}

/** Moves the store account's subscription to this account. */
export async function restore(): Promise<PurchaseOutcome> {
  const product = await getProduct();
  const receipts = await product.store.listOwnedReceipts(product.productId);
  return (await submitReceipts(product, receipts, true)) ? 'purchased' : 'notFound';
}

/** Covers a purchase that was pending, or paid just before the app lost its connection or was killed. */
async function submitUnfinishedReceipts(): Promise<void> {
  if (!getServices().store || getCurrentUserId() === null) {
    return;
  }
  try {
    const product = await getProduct();
    await submitReceipts(product, await product.store.listUnfinishedReceipts(product.productId), false);
  } catch {
    // The store keeps the purchase unfinished, so the next start or reconnection submits it again.
  }
}

let unsubscribeFromReceipts: (() => void) | undefined;

registerUserStore({
  load() {
    unsubscribeFromReceipts = getServices().store?.subscribeToReceipts(() => void submitUnfinishedReceipts());
    void submitUnfinishedReceipts();
  },
  reset: () => unsubscribeFromReceipts?.(),
});
subscribeToReconnection(() => void submitUnfinishedReceipts());
