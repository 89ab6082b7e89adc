import account from './account.json';
import aromas from './aromas.json';
import catalogue from './catalogue.json';
import common from './common.json';
import curation from './curation.json';
import friends from './friends.json';
import landing from './landing.json';
import learn from './learn.json';
import nearMe from './nearMe.json';
import permissions from './permissions.json';
import profile from './profile.json';
import search from './search.json';
import subscription from './subscription.json';
import tasting from './tasting.json';

export const english = {
  common,
  account,
  profile,
  subscription,
  catalogue,
  search,
  nearMe,
  friends,
  landing,
  tasting,
  aromas,
  learn,
  curation,
  permissions,
};
