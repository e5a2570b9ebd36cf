import { account } from './account';
import { common } from './common';
import { deck } from './deck';
import { errors } from './errors';
import { events } from './events';
import { favorites } from './favorites';
import { occasions } from './occasions';
import { settings } from './settings';
import { sharing } from './sharing';
import { sync } from './sync';
import { wishlist } from './wishlist';

export const nl = {
  account,
  common,
  deck,
  errors,
  events,
  favorites,
  occasions,
  settings,
  sharing,
  sync,
  wishlist,
};
