import { createFakeStore } from '../../dev/createFakeStore';
import { ApiError } from '../api/ApiError';
import { getPlan, submitReceipt } from '../api/generated';
import { setServices } from '../services/services';
import { purchase, restore } from './billingStore';
import { loadUserStores, resetUserStores } from './userStores';

jest.mock('../api/generated');
jest.mock('./profileStore', () => ({ refreshProfile: jest.fn() }));

const RECEIPT = 'fake-purchase:user';
let store;

async function startApp() {
  resetUserStores();
  await loadUserStores('user');
  await new Promise(setImmediate);
}

beforeEach(async () => {
  jest.clearAllMocks();
  store = createFakeStore();
  setServices({ store });
  getPlan.mockResolvedValue({ data: { productId: 'plus', stores: ['appStore'] } });
  submitReceipt.mockResolvedValue({ data: { plan: 'plus' } });
  await startApp();
});

test('a purchase is finished once the server has its receipt', async () => {
  expect(await purchase()).toBe('purchased');
  expect(submitReceipt).toHaveBeenCalledWith({
    body: { store: 'appStore', receipt: RECEIPT, isRestore: false },
  });
  expect(await store.listUnfinishedReceipts()).toEqual([]);
});

test('a paid purchase that missed the server is submitted at the next start', async () => {
  submitReceipt.mockRejectedValueOnce(new ApiError('network'));
  await expect(purchase()).rejects.toMatchObject({ code: 'network' });
  await startApp();
  expect(submitReceipt).toHaveBeenCalledTimes(2);
  expect(await store.listUnfinishedReceipts()).toEqual([]);
});

test('nothing is sold when the server cannot verify this store', async () => {
  getPlan.mockResolvedValue({ data: { productId: 'plus', stores: ['googlePlay'] } });
  await expect(purchase()).rejects.toMatchObject({ code: 'billing_unavailable' });
  expect(await store.listOwnedReceipts()).toEqual([]);
});

test.each(['pending', 'cancelled'])('a %s purchase sends no receipt', async (status) => {
  store.purchase = async () => ({ status });
  expect(await purchase()).toBe(status);
  expect(submitReceipt).not.toHaveBeenCalled();
});

test('restore moves the subscription to this account', async () => {
  store.listOwnedReceipts = async () => ['earlier-receipt'];
  expect(await restore()).toBe('purchased');
  expect(submitReceipt.mock.lastCall[0].body).toMatchObject({ receipt: 'earlier-receipt', isRestore: true });
});

test('restoring an expired subscription finds nothing', async () => {
  store.listOwnedReceipts = async () => ['expired-receipt'];
  submitReceipt.mockResolvedValue({ data: { plan: 'free' } });
  expect(await restore()).toBe('notFound');
});
