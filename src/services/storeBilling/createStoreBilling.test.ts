import {
  LIFETIME_PRODUCT,
  LIFETIME_PURCHASE,
  YEARLY_PRODUCT,
  YEARLY_PURCHASE,
} from '@test/factories/storeRecords';

import { createStoreError } from '../../../dev/billing.fake';
import type { StoreClient, StorePurchase } from '../../../modules/store-billing/storeClient';
import { systemClock } from '../clock';
import { createStoreBilling } from './createStoreBilling';

const UNLOCKED = { status: 'completed', entitlement: { isPlus: true } };

function createBilling() {
  const client = {
    storeName: 'playStore',
    queryProducts: jest.fn(async () => [YEARLY_PRODUCT, LIFETIME_PRODUCT]),
    queryPurchases: jest.fn(async (): Promise<StorePurchase[]> => []),
    launchPurchase: jest.fn(async () => [YEARLY_PURCHASE]),
    acknowledgePurchase: jest.fn(async () => {}),
    syncPurchases: jest.fn(async () => {}),
    addListener: jest.fn(),
  } satisfies StoreClient;
  return { client, billing: createStoreBilling(client, systemClock) };
}

function resolveAfter<Value>(delayMs: number, value: Value): Promise<Value> {
  return new Promise((resolve) => setTimeout(() => resolve(value), delayMs));
}

async function runWithTimers<Result>(request: Promise<Result>): Promise<Result> {
  const [result] = await Promise.all([request, jest.runAllTimersAsync()]);
  return result;
}

beforeEach(() => jest.useFakeTimers());

describe('timeout', () => {
  it.each(['purchase', 'restore', 'getProducts', 'getEntitlement'] as const)(
    'rejects %s with OFFLINE when the store is silent for 10 s',
    async (method) => {
      const { billing, client } = createBilling();
      client.queryProducts.mockReturnValue(resolveAfter(10_001, [YEARLY_PRODUCT]));
      client.queryPurchases.mockReturnValue(resolveAfter(10_001, []));

      const request = runWithTimers<unknown>(billing[method]('yearly'));

      await expect(request).rejects.toMatchObject({ code: 'OFFLINE' });
    },
  );

  it('accepts a response just within 10 s', async () => {
    const { billing, client } = createBilling();
    client.queryProducts.mockReturnValue(resolveAfter(9_999, [YEARLY_PRODUCT]));

    expect(await runWithTimers(billing.purchase('yearly'))).toMatchObject(UNLOCKED);
  });

  it('shows no payment sheet after it has reported OFFLINE', async () => {
    const { billing, client } = createBilling();
    client.queryProducts.mockReturnValue(resolveAfter(15_000, [YEARLY_PRODUCT]));

    await Promise.allSettled([billing.purchase('yearly'), jest.runAllTimersAsync()]);

    expect(client.launchPurchase).not.toHaveBeenCalled();
  });

  it('does not count a minute in the payment sheet', async () => {
    const { billing, client } = createBilling();
    client.launchPurchase.mockReturnValue(resolveAfter(60_000, [YEARLY_PURCHASE]));

    expect(await runWithTimers(billing.purchase('yearly'))).toMatchObject(UNLOCKED);
  });

  it('does not count a minute in the sign-in sheet', async () => {
    const { billing, client } = createBilling();
    client.syncPurchases.mockReturnValue(resolveAfter(60_000, undefined));
    client.queryPurchases.mockResolvedValue([LIFETIME_PURCHASE]);

    expect(await runWithTimers(billing.restore())).toMatchObject(UNLOCKED);
  });
});

describe('purchase', () => {
  it('launches the offer that the Paywall shows', async () => {
    const { billing, client } = createBilling();

    await billing.purchase('yearly');

    expect(client.launchPurchase).toHaveBeenCalledWith(YEARLY_PRODUCT.productId, 'trial-offer');
  });

  it.each([
    ['STOREKIT_networkError', 'OFFLINE'],
    ['PLAY_-1', 'OFFLINE'],
    ['PLAY_2', 'OFFLINE'],
    ['PLAY_12', 'OFFLINE'],
    ['PLAY_3', 'DECLINED'],
    ['ERR_UNEXPECTED', 'DECLINED'],
  ])('maps %s to %s', async (storeCode, expectedCode) => {
    const { billing, client } = createBilling();
    client.launchPurchase.mockRejectedValue(createStoreError(storeCode));

    await expect(billing.purchase('yearly')).rejects.toMatchObject({ code: expectedCode });
  });

  it.each(['STOREKIT_userCancelled', 'PLAY_1'])('treats %s as no error', async (storeCode) => {
    const { billing, client } = createBilling();
    client.launchPurchase.mockRejectedValue(createStoreError(storeCode));

    expect(await billing.purchase('yearly')).toEqual({ status: 'cancelled' });
  });

  it.each<[string, StorePurchase[]]>([
    ['StoreKit', []],
    ['Play', [{ ...YEARLY_PURCHASE, state: 'pending' }]],
  ])('recognizes a pending purchase from %s', async (_storeName, purchases) => {
    const { billing, client } = createBilling();
    client.launchPurchase.mockResolvedValue(purchases);

    expect(await billing.purchase('yearly')).toEqual({ status: 'pending' });
  });

  it('declines a transaction that fails verification', async () => {
    const { billing, client } = createBilling();
    client.launchPurchase.mockResolvedValue([{ ...YEARLY_PURCHASE, state: 'unverified' }]);

    await expect(billing.purchase('yearly')).rejects.toMatchObject({ code: 'DECLINED' });
  });

  it('grants a product that the account already owns', async () => {
    const { billing, client } = createBilling();
    client.launchPurchase.mockRejectedValue(createStoreError('PLAY_7'));
    client.queryPurchases.mockResolvedValue([LIFETIME_PURCHASE]);

    expect(await billing.purchase('lifetime')).toMatchObject(UNLOCKED);
  });

  it('stays pending when a subscriber repeats a pending order for Lifetime', async () => {
    const { billing, client } = createBilling();
    client.launchPurchase.mockRejectedValue(createStoreError('PLAY_7'));
    client.queryPurchases.mockResolvedValue([
      YEARLY_PURCHASE,
      { ...LIFETIME_PURCHASE, state: 'pending' },
    ]);

    expect(await billing.purchase('lifetime')).toEqual({ status: 'pending' });
  });

  it('is not revoked by a refresh that started before it', async () => {
    const { billing, client } = createBilling();
    client.queryPurchases.mockReturnValueOnce(resolveAfter(5_000, []));
    client.queryPurchases.mockResolvedValue([YEARLY_PURCHASE]);
    const refresh = billing.getEntitlement();

    await billing.purchase('yearly');

    expect(await runWithTimers(refresh)).toMatchObject({ isPlus: true });
  });
});

it('rejects getProducts with DECLINED when the store sells nothing', async () => {
  const { billing, client } = createBilling();
  client.queryProducts.mockResolvedValue([]);

  await expect(billing.getProducts()).rejects.toMatchObject({ code: 'DECLINED' });
});

it('rejects restore with OFFLINE although the store has cached purchases', async () => {
  const { billing, client } = createBilling();
  client.queryProducts.mockRejectedValue(createStoreError('PLAY_12'));
  client.queryPurchases.mockResolvedValue([LIFETIME_PURCHASE]);

  await expect(billing.restore()).rejects.toMatchObject({ code: 'OFFLINE' });
});

describe('acknowledgement', () => {
  it('follows a purchase', async () => {
    const { billing, client } = createBilling();

    await billing.purchase('yearly');

    expect(client.acknowledgePurchase).toHaveBeenCalledWith(YEARLY_PURCHASE.token);
  });

  it.each<[Partial<StorePurchase>, number]>([
    [{ state: 'purchased' }, 1],
    [{ state: 'ended' }, 1],
    [{ state: 'pending' }, 0],
    [{ state: 'unverified' }, 0],
    [{ isAcknowledged: true }, 0],
  ])('follows a query that finds %j %i times', async (fields, expectedCallCount) => {
    const { billing, client } = createBilling();
    client.queryPurchases.mockResolvedValue([{ ...YEARLY_PURCHASE, ...fields }]);

    await billing.getEntitlement();

    expect(client.acknowledgePurchase).toHaveBeenCalledTimes(expectedCallCount);
  });

  it('does not withhold Plus when it fails', async () => {
    const { billing, client } = createBilling();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    client.acknowledgePurchase.mockRejectedValue(createStoreError('PLAY_12'));

    expect(await billing.purchase('yearly')).toMatchObject(UNLOCKED);
  });
});
