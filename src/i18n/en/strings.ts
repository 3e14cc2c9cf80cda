import { catalog } from './catalog';
import { checklist } from './checklist';
import { circles } from './circles';
import { common } from './common';
import { detail } from './detail';
import { map } from './map';
import { search } from './search';
import { failures, signIn } from './session';
import { downloads, settings } from './settings';
import { sync } from './sync';

export const en = {
  catalog,
  checklist,
  circles,
  common,
  downloads,
  failures,
  settings,
  signIn,
  detail,
  map,
  search,
  sync,
};
