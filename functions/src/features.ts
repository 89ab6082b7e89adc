import { account } from './account';
import { catalogue } from './catalogue';
import { curation } from './curation';
import { friends } from './friends';
import { learn } from './learn';
import type { Feature } from './shared/feature';
import { subscription } from './subscription';
import { tasting } from './tasting';

export const features: Feature[] = [
  account,
  subscription,
  friends,
  tasting,
  learn,
  curation,
  catalogue,
];
