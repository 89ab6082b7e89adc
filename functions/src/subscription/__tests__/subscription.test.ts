import type { Purchase } from '../../../../domain/subscription/purchase';
import { DAY } from '../../../../domain/time';
import { newCaller, type Caller } from '../../../test/callers';
import { readAccount } from '../../shared/users';

const NOW = Date.now();
const GRID = {
  id: 'grid-0001',
  name: 'Mine',
  fields: [{ id: 'field-0001', label: 'Grip', type: 'scale' as const }],
};

function redeem(caller: Caller, changes: Partial<Purchase> = {}) {
  const purchase = {
    userId: caller.uid,
    plan: 'yearly',
    expiresAt: NOW + 7 * DAY,
    isTrial: true,
    ...changes,
  };
  return caller.call('redeemReceipt', { store: 'local', token: JSON.stringify(purchase) });
}

beforeEach(() => {
  process.env.FUNCTIONS_EMULATOR = 'true';
});

test('a trial opens paid features until it lapses', async () => {
  const buyer = await newCaller('Buyer');
  await expect(buyer.call('saveGrid', GRID)).rejects.toThrow('needsSubscription');
  await redeem(buyer);
  await buyer.call('saveGrid', GRID, NOW + 6 * DAY);
  await expect(buyer.call('saveGrid', GRID, NOW + 7 * DAY)).rejects.toThrow('needsSubscription');
});

test('there is no second trial, even when two are redeemed at once', async () => {
  const buyer = await newCaller('Buyer');
  await Promise.all([redeem(buyer), redeem(buyer)]);
  await expect(redeem(buyer, { expiresAt: NOW + 14 * DAY })).rejects.toThrow('trialUsed');
  expect(await readAccount(buyer.uid)).toMatchObject({
    trialUsed: true,
    premiumUntil: NOW + 7 * DAY,
  });
});

test('a renewal adds time, and an old receipt takes none away', async () => {
  const buyer = await newCaller('Buyer');
  await redeem(buyer);
  await redeem(buyer, { plan: 'monthly', isTrial: false, expiresAt: NOW + 37 * DAY });
  await redeem(buyer);
  expect(await readAccount(buyer.uid)).toMatchObject({
    subPlan: 'monthly',
    trialUsed: true,
    premiumUntil: NOW + 37 * DAY,
  });
});

test("someone else's receipt, an unreadable one and an unknown store are refused", async () => {
  const buyer = await newCaller('Buyer');
  await expect(redeem(buyer, { userId: 'other' })).rejects.toThrow('badReceipt');
  await expect(buyer.call('redeemReceipt', { store: 'local', token: '{' })).rejects.toThrow(
    'badReceipt',
  );
  await expect(buyer.call('redeemReceipt', { store: 'constructor', token: '' })).rejects.toThrow(
    'notOnSale',
  );
});

test('off the emulator, a local receipt is refused and nothing is on sale', async () => {
  delete process.env.FUNCTIONS_EMULATOR;
  const buyer = await newCaller('Buyer');
  await expect(redeem(buyer)).rejects.toThrow('notOnSale');
  expect(await buyer.call('acceptedStores', {})).toEqual([]);
  expect(await readAccount(buyer.uid)).toMatchObject({ isSubscriber: false, trialUsed: false });
});
