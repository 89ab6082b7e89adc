import type { Plan } from '../../../domain/subscription/entitlement';
import type { Receipt } from '../../../domain/subscription/purchase';

export interface Offer {
  plan: Plan;
  price: number;
  /** ISO 4217. */
  currency: string;
  /** 0 once the trial has been used. */
  trialDays: number;
}

/** What the store believes. Access comes only from the server, once it has seen the receipt. */
export interface StoreEntitlement {
  expiresAt: number;
  receipt: Receipt;
}

export interface Billing {
  /** The name of this store's verifier on the server. */
  store: string;
  getOffers(): Promise<Offer[]>;
  /** Undefined when the user cancels. */
  purchase(plan: Plan): Promise<StoreEntitlement | undefined>;
  restore(): Promise<StoreEntitlement | undefined>;
  getEntitlement(): Promise<StoreEntitlement | undefined>;
}

export interface Customer {
  userId: string;
  trialUsed: boolean;
}
