import type { Screens } from '../types';

export type AccountParams = {
  Settings: undefined;
  Paywall: undefined;
};

export const accountScreens: Screens<AccountParams> = {};
