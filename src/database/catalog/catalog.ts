import type { Area, Block } from '@/domain/catalog';
import type { Database } from '@/platform/types';

/** An edition's installed catalog data, open for queries. */
export interface Catalog {
  editionId: string;
  title: string;
  /** ISO dates. Day N is at index N - 1. */
  dates: string[];
  formatVersion: number;
  /** In venue order. */
  areas: Area[];
  /** In venue order. */
  blocks: Block[];
  /** The directory that holds the hall images. */
  directory: string;
  database: Database;
}

/** An edition's installed item data, open for queries. */
export interface ItemCatalog {
  database: Database;
}
