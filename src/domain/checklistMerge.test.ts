import type { ColorIndex } from './checklist';
import {
  classifyChange,
  countChanges,
  mergeChecklists,
  type ConflictChoice,
  type SyncDirection,
} from './checklistMerge';

/** A color and a memo, or null for no entry. */
type Version = [ColorIndex | null, string] | null;

const toFields = (version: Version) => ({
  colorIndex: version?.[0] ?? null,
  memo: version?.[1] ?? '',
});

const toSnapshot = (version: Version) =>
  new Map(version ? [[1, toFields(version)]] : []);

function mergeCircle(
  direction: SyncDirection,
  [base, local, remote]: [Version, Version, Version],
  choice: ConflictChoice = 'keepLocal',
) {
  const { updates, conflicts } = mergeChecklists({
    direction,
    choice,
    base: toSnapshot(base),
    local: toSnapshot(local),
    remote: toSnapshot(remote),
  });
  const { colorIndex, memo } = updates.get(1) ?? toFields(local);
  return { merged: [colorIndex, memo], conflictCount: conflicts.length };
}

/** Name, base, local, remote, result. */
type Case = [string, Version, Version, Version, Version];
/** Name, base, local, remote, result of keepLocal, result of takeRemote. */
type ConflictCase = [...Case, Version];

// prettier-ignore
const AGREEMENTS: Case[] = [
  ['adds a remote entry', null, null, [3, 'a'], [3, 'a']],
  ['takes the remote color and memo of an unchanged entry', [1, 'a'], [1, 'a'], [2, 'b'], [2, 'b']],
  ['takes a cleared remote memo', [1, 'a'], [1, 'a'], [1, ''], [1, '']],
  ['keeps an entry that was only added locally', null, [4, 'a'], null, [4, 'a']],
  ['keeps the memo of a remotely removed entry', [1, 'a'], [1, 'a'], null, [null, 'a']],
  ['accepts the same change on both sides', [1, ''], [2, 'b'], [2, 'b'], [2, 'b']],
  ['accepts a removal on both sides', [1, 'a'], [null, ''], null, [null, '']],
  ['keeps a memo typed after a removal on both sides', [1, 'a'], [null, 'b'], null, [null, 'b']],
  ['prefers an unlisted memo to an empty remote memo', null, [null, 'a'], [3, ''], [3, 'a']],
  ['accepts an unlisted memo equal to the remote memo', null, [null, 'a'], [3, 'a'], [3, 'a']],
  ['lists a circle that was only visited', null, [null, ''], [3, 'a'], [3, 'a']],
];

// prettier-ignore
const CONFLICTS: ConflictCase[] = [
  ['two colors', [1, ''], [2, ''], [3, ''], [2, ''], [3, '']],
  ['two memos', [1, 'a'], [1, 'b'], [1, 'c'], [1, 'b'], [1, 'c']],
  ['two colors and a remote memo', [1, ''], [2, ''], [3, 'c'], [2, 'c'], [3, 'c']],
  ['two additions', null, [2, 'b'], [3, 'c'], [2, 'b'], [3, 'c']],
  ['a local removal and a remote edit', [1, 'a'], [null, ''], [2, 'a'], [null, ''], [2, 'a']],
  ['a local edit and a remote removal', [1, 'a'], [1, 'b'], null, [1, 'b'], [null, 'b']],
  ['an unlisted memo and another remote memo', null, [null, 'b'], [3, 'c'], [3, 'b'], [3, 'c']],
];

// prettier-ignore
const IMPORT_ONLY_CONFLICTS: ConflictCase[] = [
  ['a local edit alone', [1, 'a'], [2, 'a'], [1, 'a'], [2, 'a'], [1, 'a']],
  ['a local removal alone', [1, 'a'], [null, ''], [1, 'a'], [null, ''], [1, 'a']],
  ['a local color and a remote memo', [1, 'a'], [2, 'a'], [1, 'c'], [2, 'c'], [1, 'c']],
  ['a cleared local memo and a remote color', [1, 'a'], [1, ''], [3, 'a'], [3, ''], [3, 'a']],
  ['two additions of one color', null, [2, ''], [2, 'c'], [2, 'c'], [2, 'c']],
];

describe.each(['import', 'export'] as const)(
  'the merge of an %s',
  direction => {
    const conflictCases =
      direction === 'import'
        ? [...CONFLICTS, ...IMPORT_ONLY_CONFLICTS]
        : CONFLICTS;

    it.each(AGREEMENTS)('%s', (_, base, local, remote, merged) => {
      expect(mergeCircle(direction, [base, local, remote])).toEqual({
        merged,
        conflictCount: 0,
      });
    });

    it.each(conflictCases)(
      'asks about %s',
      (_, base, local, remote, kept, taken) => {
        expect([
          mergeCircle(direction, [base, local, remote], 'keepLocal'),
          mergeCircle(direction, [base, local, remote], 'takeRemote'),
        ]).toEqual([
          { merged: kept, conflictCount: 1 },
          { merged: taken, conflictCount: 1 },
        ]);
      },
    );
  },
);

describe('only the merge of an export', () => {
  it.each(IMPORT_ONLY_CONFLICTS)(
    'combines %s without asking',
    (_, base, local, remote, merged) => {
      expect(
        mergeCircle('export', [base, local, remote], 'takeRemote'),
      ).toEqual({ merged, conflictCount: 0 });
    },
  );

  it('keeps a local memo when the remote color is taken', () => {
    const { merged } = mergeCircle(
      'export',
      [
        [1, ''],
        [2, 'b'],
        [3, ''],
      ],
      'takeRemote',
    );

    expect(merged).toEqual([3, 'b']);
  });
});

describe('countChanges', () => {
  // prettier-ignore
  it.each<[string, Version, Version, number[]]>([
    ['an addition', null, [1, ''], [1, 0, 0]],
    ['a new color and memo once', [1, ''], [2, 'a'], [0, 1, 0]],
    ['a missing entry as removed', [1, ''], null, [0, 0, 1]],
    ['a cleared color as removed', [1, 'a'], [null, 'a'], [0, 0, 1]],
    ['no unlisted memo', null, [null, 'a'], [0, 0, 0]],
  ])('counts %s', (_, before, after, [addedCount, changedCount, removedCount]) => {
    expect(countChanges(toSnapshot(before), toSnapshot(after))).toEqual({ addedCount, changedCount, removedCount });
  });
});

// prettier-ignore
it.each<[string, Version, Version]>([
  ['added', null, [1, 'a']],
  ['removed', [1, 'a'], null],
  ['color', [1, 'a'], [2, 'a']],
  ['memo', null, [null, 'a']],
  ['colorAndMemo', [1, 'a'], [2, 'b']],
  ['none', [1, 'a'], [1, 'a']],
])('classifies a change as %s', (change, base, version) => {
  expect(classifyChange(toFields(base), toFields(version))).toBe(change);
});
