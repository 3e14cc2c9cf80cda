export const sync = {
  title: 'Checklist',
  buttons: { import: 'Import checklist', export: 'Export checklist' },
  running: { import: 'Importing…', export: 'Exporting…' },
  neverSynced: 'Not synced yet',
  syncedToday: 'Last synced today, {{time}}',
  syncedYesterday: 'Last synced yesterday, {{time}}',
  syncedOnDate: 'Last synced {{date}}, {{time}}',
  dateWithYearFormat: 'MMM D, YYYY',
  unexportedCount_one: '{{count, number}} change not exported yet',
  unexportedCount_other: '{{count, number}} changes not exported yet',
  nothingUnexported: 'No changes to export',
  importHint: 'The web catalog has changes. Import to get them.',
  changes:
    '{{addedCount, number}}\u00A0added, {{changedCount, number}}\u00A0changed, {{removedCount, number}}\u00A0removed',
  imported: 'Imported: {{changes}}',
  exported: 'Exported: {{changes}}',
  importedNothing: 'Imported. Nothing changed on this phone.',
  exportedNothing: 'Exported. The web catalog was already up to date.',
  rolledBack:
    'The web catalog had gone back to an older checklist. The circles that it lost are still on this phone.',
  /** Keyed by SyncErrorReason. */
  failures: {
    unsavedMemo:
      'Could not save your latest memo. Free up some storage, then try again.',
    tooManyEntries:
      'The web catalog takes up to {{limit, number}} circles. Remove some, then export again.',
  },
  conflicts: {
    title_one: '{{count, number}} circle differs',
    title_other: '{{count, number}} circles differ',
    messages: {
      import:
        'Changed on this phone since the last sync. One choice applies to all.',
      export:
        'Changed on both sides since the last sync. One choice settles every clash. Other edits are kept.',
    },
    sides: { local: 'Mine', remote: "Catalog's" },
    changes: {
      added: 'Added',
      removed: 'Removed',
      color: 'Color changed',
      memo: 'Memo changed',
      colorAndMemo: 'Color, memo changed',
      none: 'Unchanged',
    },
    notListed: 'Not in checklist',
    noMemo: 'No memo',
    keepLocal: 'Keep mine',
    takeRemote: "Take catalog's",
  },
};
