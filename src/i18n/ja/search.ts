import type { search as english } from '../en/search';
import type { Translation } from '../translation';

export const search: Translation<typeof english> = {
  field: 'サークルを検索',
  placeholder: 'サークル名・執筆者・配置',
  clear: '検索語を消去',
  scopes: '検索対象',
  fields: {
    name: 'サークル名',
    reading: 'よみ',
    author: '執筆者',
    publication: '発行誌',
    supplement: '補足説明',
    items: '頒布物',
    memo: 'メモ',
  },
  hintTitle: 'サークルを探す',
  hint: 'サークル名や執筆者名、「東A-12b」のような配置で探せます。',
  itemsHint: '頒布物の検索には頒布物データが必要です',
  recent: '最近の検索',
  clearRecent: 'すべて消去',
  removeRecent: '「{{query}}」を削除',
  atSpace: 'この配置のサークル',
  atBlockVariant: 'もしかして: {{code}}ブロック',
  cappedCount: '先頭の{{count, number}}サークル',
  refine: '条件を絞り込んでください',
  refineHint: '続きを見るには、検索語を足すか開催日を選んでください。',
  noMatch: '該当するサークルがありません',
  noMatchHint: '表記を確かめるか、短い言葉で試してください。',
  narrowedHint: '対象外の項目や開催日があります。',
  noScopeHint: '検索対象を1つ以上選んでください。',
  searchEverything: 'すべてから検索',
};
