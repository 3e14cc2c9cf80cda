import { catalog } from './catalog';
import { common } from './common';

export const ja = {
  catalog,
  common,
};
