import assert from 'node:assert/strict';

import { strFromU8, unzipSync } from 'fflate';

import type { components } from '@/api/generated';
import type { Area, Block, Circle, Item, Side } from '@/domain/catalog';

import type { ApiClient } from './api';

type Schemas = components['schemas'];

interface SampleCircle extends Circle {
  items: Item[];
}

/** The published sample edition. Every list is in venue order. */
export interface SampleEdition {
  areas: Area[];
  blocks: Block[];
  circles: SampleCircle[];
  /** Returns the first match, and throws when there is none. */
  findCircle(isMatch?: (circle: SampleCircle) => boolean): SampleCircle;
  /** Returns the first circle at a space such as 'A-12b'. */
  findCircleAt(space: `${string}-${number}${Side}`): SampleCircle;
}

function readArchive(archive: Uint8Array, pageDirectory: string) {
  const files = unzipSync(archive);
  const readJson = (name: string): unknown => {
    assert(files[name], `The archive lacks ${name}`);
    return JSON.parse(strFromU8(files[name]));
  };
  const manifest = readJson('manifest.json') as { pageCount: number };
  const rows = Array.from({ length: manifest.pageCount }, (_, pageIndex) =>
    readJson(`${pageDirectory}/${pageIndex}.json`),
  ).flat();
  return { manifest, rows };
}

export async function readSampleEdition(
  api: ApiClient,
): Promise<SampleEdition> {
  const data = readArchive(await api.getArchive('data'), 'circles');
  const { areas, blocks } = data.manifest as Schemas['DataManifest'];
  const items = readArchive(await api.getArchive('items'), 'items')
    .rows as Item[];

  const circles = (data.rows as Schemas['CircleRow'][]).map(row => {
    const block = blocks.find(({ id }) => id === row.blockId);
    const area = areas.find(({ id }) => id === block?.areaId);
    assert(block && area, `Circle ${row.id} has no block or area`);
    return {
      ...row,
      blockCode: block.code,
      areaId: area.id,
      district: area.district,
      hall: area.hall,
      items: items.filter(item => item.circleId === row.id),
    };
  });

  function findCircle(isMatch: (circle: SampleCircle) => boolean = () => true) {
    const circle = circles.find(isMatch);
    assert(circle, `No sample circle matches ${isMatch.toString()}`);
    return circle;
  }

  return {
    areas,
    blocks,
    circles,
    findCircle,
    findCircleAt: space =>
      findCircle(
        ({ blockCode, spaceNo, side }) =>
          `${blockCode}-${spaceNo}${side}` === space,
      ),
  };
}
