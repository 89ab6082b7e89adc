import { NearMeScreen } from '../../screens/near_me/NearMeScreen';
import type { Screens } from '../types';

export type NearMeParams = {
  NearMe: { regionId?: string } | undefined;
};

export const nearMeScreens: Screens<NearMeParams> = { NearMe: NearMeScreen };
