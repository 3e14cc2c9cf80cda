import { catalog } from './catalog';
import { common } from './common';

export const en = {
  catalog,
  common,
};
