import { catalog } from './catalog';
import { checklist } from './checklist';
import { circles } from './circles';
import { common } from './common';
import { detail } from './detail';
import { search } from './search';

export const en = {
  catalog,
  checklist,
  circles,
  common,
  detail,
  search,
};
