import { AboutScreen } from '../../screens/account/AboutScreen';
import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen';
import { EditNameScreen } from '../../screens/account/EditNameScreen';
import { SettingsScreen } from '../../screens/account/SettingsScreen';
import { PaywallScreen } from '../../screens/subscription/PaywallScreen';
import type { Screens } from '../types';

export type AccountParams = Record<
  'EditName' | 'Settings' | 'About' | 'DeleteAccount' | 'Paywall',
  undefined
>;

export const accountScreens: Screens<AccountParams> = {
  EditName: EditNameScreen,
  Settings: SettingsScreen,
  About: AboutScreen,
  DeleteAccount: DeleteAccountScreen,
  Paywall: PaywallScreen,
};
