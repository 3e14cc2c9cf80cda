import { findCommonAncestor, type RemoteChecklist } from './mergeBase';

const createEntries = (...circleIds: number[]): RemoteChecklist['entries'] =>
  new Map(
    circleIds.map(circleId => [
      circleId,
      { circleId, colorIndex: 1, memo: '', updatedAt: '' },
    ]),
  );

const base = { revision: 5, entries: createEntries(1, 2), exportId: 'last' };
const pendingExport = { exportId: 'pending', entries: createEntries(1) };

const findAncestor = (
  revision: number,
  circleIds: number[],
  recordedExportId: string | null,
) =>
  findCommonAncestor(base, [pendingExport], {
    revision,
    entries: createEntries(...circleIds),
    recordedExportId,
  });

it('is the base while the server is unchanged', () => {
  expect(findAncestor(5, [1, 2], null).entries).toBe(base.entries);
});

it('is the base after a write by another phone', () => {
  expect(findAncestor(6, [3], 'last').entries).toBe(base.entries);
});

it('is the pending export that the server recorded', () => {
  expect(findAncestor(7, [3], 'pending')).toEqual({
    ...pendingExport,
    wasRolledBack: false,
  });
});

it.each([
  ['a lower revision', 4, 'last'],
  ['other entries at the same revision', 5, 'last'],
  ['a higher revision without the last export', 6, null],
])('is empty when the server has %s', (_, revision, recordedExportId) => {
  expect(findAncestor(revision, [3], recordedExportId)).toEqual({
    entries: new Map(),
    exportId: null,
    wasRolledBack: true,
  });
});
