/**
 * The statements of each schema version, oldest first. Released versions never change.
 * Text that users type is stored JSON-encoded, because the driver cuts a string at its first NUL.
 */
export const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE entries (
      userId TEXT NOT NULL,
      editionId TEXT NOT NULL,
      circleId INTEGER NOT NULL,
      colorIndex INTEGER CHECK (colorIndex BETWEEN 1 AND 9),
      visited INTEGER NOT NULL,
      memoJson TEXT NOT NULL,
      updatedAt TEXT NOT NULL,
      circleJson TEXT NOT NULL,
      PRIMARY KEY (userId, editionId, circleId)
    )`,
    `CREATE TABLE purchases (
      position INTEGER PRIMARY KEY,
      userId TEXT NOT NULL,
      editionId TEXT NOT NULL,
      circleId INTEGER NOT NULL,
      itemId TEXT NOT NULL,
      kind TEXT NOT NULL CHECK (kind IN ('new', 'back', 'own')),
      titleJson TEXT NOT NULL,
      price INTEGER NOT NULL CHECK (price >= 0),
      format TEXT,
      quantity INTEGER NOT NULL CHECK (quantity >= 0),
      isPurchased INTEGER NOT NULL,
      UNIQUE (userId, editionId, circleId, itemId)
    )`,
    `CREATE TABLE mergeBases (
      userId TEXT NOT NULL,
      editionId TEXT NOT NULL,
      revision INTEGER NOT NULL,
      exportId TEXT,
      entriesJson TEXT NOT NULL,
      PRIMARY KEY (userId, editionId)
    )`,
    `CREATE TABLE pendingExports (
      position INTEGER PRIMARY KEY,
      userId TEXT NOT NULL,
      editionId TEXT NOT NULL,
      exportId TEXT NOT NULL,
      entriesJson TEXT NOT NULL
    )`,
  ],
];
