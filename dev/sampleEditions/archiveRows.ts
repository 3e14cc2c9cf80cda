import { createHash } from 'node:crypto';

import type { components } from '@/api/generated';

import { getHallLabel } from './hallNames';
import type {
  PlacedCircle,
  SampleEdition,
  SampleHall,
  SampleItem,
  SampleSpace,
} from './types';
import { TABLE_SIZE } from './venue';

type Schemas = components['schemas'];

/** An edition as the server's import publishes it. */
export interface EditionRows {
  editionId: string;
  title: string;
  dates: string[];
  areas: Schemas['AreaRow'][];
  blocks: Schemas['BlockRow'][];
  circles: Schemas['CircleRow'][];
  items: Schemas['ItemRow'][];
  hallsByAreaId: Map<number, SampleHall>;
}

export function convertToRows(edition: SampleEdition): EditionRows {
  const rows: EditionRows = {
    editionId: `E${edition.editionNumber}`,
    title: edition.title,
    dates: edition.dates,
    areas: [],
    blocks: [],
    circles: [],
    items: [],
    hallsByAreaId: new Map(),
  };
  let previousSpace: SampleSpace | undefined;
  for (const circle of edition.circles) {
    const { day, hall, block } = circle.space;
    const isNewArea = day !== previousSpace?.day || hall !== previousSpace.hall;
    if (isNewArea) {
      rows.areas.push(createAreaRow(circle.space, rows.areas.length + 1));
      rows.hallsByAreaId.set(rows.areas.length, hall);
    }
    if (isNewArea || block !== previousSpace?.block) {
      rows.blocks.push({
        id: rows.blocks.length + 1,
        areaId: rows.areas.length,
        code: block.code.normalize('NFKC'),
        order: block.id,
      });
    }
    rows.circles.push(createCircleRow(circle, rows.blocks.length));
    rows.items.push(
      ...circle.items.map(item => createItemRow(circle.id, item)),
    );
    previousSpace = circle.space;
  }
  return rows;
}

function createAreaRow(
  { day, hall }: SampleSpace,
  id: number,
): Schemas['AreaRow'] {
  return {
    id,
    day,
    district: hall.district,
    hall: getHallLabel(hall),
    mapImagePath: `maps/${id}.png`,
    mapWidth: hall.width,
    mapHeight: hall.height,
  };
}

function createCircleRow(
  circle: PlacedCircle,
  blockId: number,
): Schemas['CircleRow'] {
  const { day, table } = circle.space;
  return {
    id: circle.id,
    blockId,
    day,
    spaceNo: table.spaceNo,
    side: circle.side,
    name: circle.name,
    nameReading: circle.nameReading ?? '',
    author: circle.author ?? '',
    publication: circle.publication ?? '',
    supplement: circle.supplement ?? '',
    webUrl: circle.webUrl,
    mapX: table.x,
    mapY: table.y,
    mapW: TABLE_SIZE,
    mapH: TABLE_SIZE,
    layout: table.layout,
    cutPath: circle.cutSeed === null ? null : `cuts/${circle.id}.png`,
  };
}

/** As on the server, the ID depends on neither the price nor the row order. */
function createItemRow(circleId: number, item: SampleItem): Schemas['ItemRow'] {
  const digest = createHash('sha256')
    .update(JSON.stringify([item.title, item.format]))
    .digest('hex');
  return { id: `${circleId}-${digest.slice(0, 12)}`, circleId, ...item };
}
