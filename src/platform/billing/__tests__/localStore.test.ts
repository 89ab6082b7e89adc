import { LocalStore } from '../localStore';

function newCustomer(trialUsed = false) {
  const store = new LocalStore();
  return { store, billing: store.billingFor({ userId: 'buyer', trialUsed }) };
}
const bought = async (billing: ReturnType<typeof newCustomer>['billing']) =>
  JSON.parse((await billing.purchase('monthly'))!.receipt.token);

test('the trial is offered and granted once', async () => {
  const { billing } = newCustomer();
  expect(await billing.getOffers()).toMatchObject([
    { plan: 'monthly', trialDays: 7 },
    { plan: 'yearly', trialDays: 7 },
  ]);
  expect(await bought(billing)).toMatchObject({ userId: 'buyer', isTrial: true });
  expect(await bought(billing)).toMatchObject({ isTrial: false });
  expect(await bought(newCustomer(true).billing)).toMatchObject({ isTrial: false });
});

test('a purchase is restored to its buyer only', async () => {
  const { store, billing } = newCustomer();
  const entitlement = await billing.purchase('yearly');
  expect(await billing.restore()).toEqual(entitlement);
  expect(await store.billingFor({ userId: 'other', trialUsed: false }).restore()).toBeUndefined();
});

test('a cancelled or failed purchase leaves no entitlement', async () => {
  const { store, billing } = newCustomer();
  store.behaviour = 'cancelled';
  expect(await billing.purchase('yearly')).toBeUndefined();
  store.behaviour = 'failing';
  await expect(billing.purchase('yearly')).rejects.toThrow('storeFailed');
  expect(await billing.getEntitlement()).toBeUndefined();
});
