import { catalog } from './catalog';
import { checklist } from './checklist';
import { circles } from './circles';
import { common } from './common';
import { detail } from './detail';
import { search } from './search';

export const ja = {
  catalog,
  checklist,
  circles,
  common,
  detail,
  search,
};
