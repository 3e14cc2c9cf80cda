import type * as english from '../en/sync';
import type { Translation } from '../translation';

export const sync: Translation<typeof english.sync> = {
  title: 'チェックリスト',
  buttons: { import: 'インポート', export: 'エクスポート' },
  running: { import: 'インポート中…', export: 'エクスポート中…' },
  neverSynced: '未同期',
  syncedToday: '最終同期 今日 {{time}}',
  syncedYesterday: '最終同期 昨日 {{time}}',
  syncedOnDate: '最終同期 {{date}} {{time}}',
  dateWithYearFormat: 'YYYY/M/D',
  unexportedCount_other: '未エクスポートの変更が{{count, number}}件あります',
  nothingUnexported: '未エクスポートの変更はありません',
  importHint: 'Webカタログに変更があります。インポートすると反映されます。',
  changes:
    '追加{{addedCount, number}}・変更{{changedCount, number}}・削除{{removedCount, number}}',
  imported: 'インポート：{{changes}}',
  exported: 'エクスポート：{{changes}}',
  importedNothing: 'インポート完了：この端末に変更はありません',
  exportedNothing: 'エクスポート完了：Webカタログは最新の状態でした',
  rolledBack:
    'Webカタログのチェックリストが以前の状態に戻っていました。消えたサークルはこの端末に残っています。',
  failures: {
    unsavedMemo:
      '最新のメモを保存できませんでした。空き容量を確保して、もう一度お試しください。',
    tooManyEntries:
      'Webカタログに登録できるのは{{limit, number}}サークルまでです。減らしてからエクスポートしてください。',
  },
  conflicts: {
    title_other: '{{count, number}}サークルの内容が異なります',
    messages: {
      import:
        '前回の同期のあと、この端末で変更したサークルです。選んだ内容がすべてに適用されます。',
      export:
        '前回の同期のあと、両方で変更されたサークルです。選んだ内容は、変更が重なった項目すべてに適用されます。',
    },
    sides: { local: 'この端末', remote: 'Webカタログ' },
    changes: {
      added: '追加',
      removed: '削除',
      color: '色を変更',
      memo: 'メモを変更',
      colorAndMemo: '色とメモを変更',
      none: '変更なし',
    },
    notListed: 'リスト外',
    noMemo: 'メモなし',
    keepLocal: '端末を優先',
    takeRemote: 'カタログを優先',
  },
};
