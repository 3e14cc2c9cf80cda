import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import Database from 'better-sqlite3';
import { stringify } from 'csv-stringify/sync';

import { getMapFilename, getMapName } from './hallNames';
import { renderCuts } from './images/cuts';
import { renderHall } from './images/halls';
import type { PlacedCircle, SampleCircle, SampleEdition } from './types';
import { TABLE_SIZE } from './venue';

export interface CatalogFiles {
  textDatabasePath: string;
  imageDatabasePath: string;
  itemsPath: string;
}

const TEXT_TABLES = {
  ComiketInfoWC: 'comiketName TEXT, map2SizeW INTEGER, map2SizeH INTEGER',
  ComiketDateWC:
    'id INTEGER, year INTEGER, month INTEGER, day INTEGER, weekday INTEGER',
  ComiketMapWC: 'id INTEGER, name TEXT, filename TEXT, w2 INTEGER, h2 INTEGER',
  ComiketAreaWC: 'id INTEGER, name TEXT, simpleName TEXT, mapId INTEGER',
  ComiketBlockWC: 'id INTEGER, name TEXT, areaId INTEGER',
  ComiketLayoutWC: `blockId INTEGER, spaceNo INTEGER, xpos2 INTEGER, ypos2 INTEGER,
    layout INTEGER, mapId INTEGER`,
  ComiketCircleWC: `id INTEGER, updateId INTEGER, day INTEGER, blockId INTEGER, spaceNo INTEGER,
    spaceNoSub INTEGER, circleName TEXT, circleKana TEXT, penName TEXT, bookName TEXT, url TEXT,
    mailAddr TEXT, description TEXT`,
};

const IMAGE_TABLES = {
  ComiketCircleImage: 'id INTEGER, cutImage BLOB',
  ComiketCommonImage: 'name TEXT, image BLOB',
};

type Row = Record<string, string | number | Buffer | null>;
type InsertRow<Tables> = (tableName: keyof Tables & string, row: Row) => void;

/** Writes `edition` in the catalog's distribution format, replacing earlier files. */
export async function writeCatalogFiles(
  edition: SampleEdition,
  outputDirectory: string,
): Promise<CatalogFiles> {
  const number = edition.editionNumber;
  const files = {
    textDatabasePath: path.join(outputDirectory, `webcatalog${number}.db`),
    imageDatabasePath: path.join(
      outputDirectory,
      `webcatalog${number}Image1.db`,
    ),
    itemsPath: path.join(outputDirectory, `items${number}.csv`),
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeDatabase(
    files.textDatabasePath,
    number,
    TEXT_TABLES,
    insertRow => {
      insertVenue(edition, insertRow);
      insertCircles(edition, insertRow);
    },
  );
  await writeDatabase(
    files.imageDatabasePath,
    number,
    IMAGE_TABLES,
    insertRow => insertImages(edition, insertRow),
  );
  await writeFile(files.itemsPath, formatItemsCsv(edition));
  return files;
}

/** Creates `tables`, each with a `comiketNo` column, and fills them in one transaction. */
async function writeDatabase<Tables extends Record<string, string>>(
  filePath: string,
  comiketNo: number,
  tables: Tables,
  insertRows: (insertRow: InsertRow<Tables>) => void | Promise<void>,
): Promise<void> {
  await rm(filePath, { force: true });
  const database = new Database(filePath);
  const statements = new Map<string, Database.Statement>();
  try {
    database.exec('BEGIN');
    for (const [tableName, columns] of Object.entries(tables)) {
      database.exec(
        `CREATE TABLE ${tableName} (comiketNo INTEGER, ${columns})`,
      );
    }
    await insertRows((tableName, row) => {
      const statement =
        statements.get(tableName) ?? prepareInsert(database, tableName, row);
      statements.set(tableName, statement);
      statement.run({ comiketNo, ...row });
    });
    database.exec('COMMIT');
  } finally {
    database.close();
  }
}

function prepareInsert(
  database: Database.Database,
  tableName: string,
  row: Row,
): Database.Statement {
  const columns = ['comiketNo', ...Object.keys(row)];
  const parameters = columns.map(column => `@${column}`);
  return database.prepare(
    `INSERT INTO ${tableName} (${columns.join()}) VALUES (${parameters.join()})`,
  );
}

function insertVenue(
  edition: SampleEdition,
  insertRow: InsertRow<typeof TEXT_TABLES>,
): void {
  insertRow('ComiketInfoWC', {
    comiketName: edition.title,
    map2SizeW: TABLE_SIZE,
    map2SizeH: TABLE_SIZE,
  });
  edition.dates.forEach((isoDate, index) => {
    const date = new Date(isoDate);
    insertRow('ComiketDateWC', {
      id: index + 1,
      year: date.getUTCFullYear(),
      month: date.getUTCMonth() + 1,
      day: date.getUTCDate(),
      weekday: date.getUTCDay() + 1,
    });
  });
  for (const hall of edition.halls) {
    const { id, district, width, height } = hall;
    const name = getMapName(hall);
    const filename = getMapFilename(hall);
    insertRow('ComiketMapWC', { id, name, filename, w2: width, h2: height });
    insertRow('ComiketAreaWC', { id, name, simpleName: district, mapId: id });
    for (const block of hall.blocks) {
      insertRow('ComiketBlockWC', {
        id: block.id,
        name: block.code,
        areaId: id,
      });
      for (const { spaceNo, x, y, layout } of block.tables) {
        insertRow('ComiketLayoutWC', {
          blockId: block.id,
          spaceNo,
          xpos2: x,
          ypos2: y,
          layout,
          mapId: id,
        });
      }
    }
  }
}

/** A circle's row number, `ComiketCircleWC.id`, is its index in this list plus 1. */
function listCircles(edition: SampleEdition): (SampleCircle | PlacedCircle)[] {
  return [...edition.circles, ...edition.unplacedCircles];
}

function insertCircles(
  edition: SampleEdition,
  insertRow: InsertRow<typeof TEXT_TABLES>,
): void {
  listCircles(edition).forEach((circle, index) => {
    const location =
      'space' in circle
        ? {
            day: circle.space.day,
            blockId: circle.space.block.id,
            spaceNo: circle.space.table.spaceNo,
            spaceNoSub: circle.side === 'a' ? 0 : 1,
          }
        : { day: 0, blockId: 0, spaceNo: 0, spaceNoSub: 0 };
    insertRow('ComiketCircleWC', {
      id: index + 1,
      updateId: circle.id,
      ...location,
      circleName: circle.name,
      circleKana: circle.nameReading,
      penName: circle.author,
      bookName: circle.publication,
      url: circle.webUrl,
      mailAddr: circle.email,
      description: circle.supplement,
    });
  });
}

async function insertImages(
  edition: SampleEdition,
  insertRow: InsertRow<typeof IMAGE_TABLES>,
): Promise<void> {
  for (const hall of edition.halls) {
    const image = await renderHall(hall);
    for (let day = 1; day <= edition.dates.length; day++) {
      const name = `LWMP${day}${getMapFilename(hall)}`;
      insertRow('ComiketCommonImage', { name, image });
    }
  }
  let id = 0;
  for await (const { png: cutImage } of renderCuts(listCircles(edition))) {
    id++;
    // The catalog omits a cut in two ways: with no row, or with a NULL image.
    if (cutImage !== null || id % 2 === 0) {
      insertRow('ComiketCircleImage', { id, cutImage });
    }
  }
}

/** Formats the items as a spreadsheet saves them: with a byte order mark and CRLF. */
function formatItemsCsv(edition: SampleEdition): string {
  const rows = listCircles(edition).flatMap(circle =>
    circle.items.map(({ title, isNew, price, format }) => [
      circle.id,
      title,
      isNew ? 'TRUE' : 'FALSE',
      price,
      format,
    ]),
  );
  return stringify(rows, {
    bom: true,
    header: true,
    columns: ['circle_id', 'title', 'is_new', 'price', 'format'],
    record_delimiter: 'windows',
  });
}
