import type { common as english } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof english> = {
  back: '戻る',
  cancel: 'キャンセル',
  close: '閉じる',
  delete: '削除',
  loading: '読み込み中',
  retry: '再試行',
  save: '保存',
  undo: '元に戻す',
  couldNotSave: '保存できませんでした',
  couldNotLoad: '端末のデータを読み込めません',
  noConnection: '接続できません',
  crashTitle: '問題が発生しました',
  crashMessage: 'チェックリストはこの端末に保存されています。',
  disclaimer:
    'Meguriは非公式アプリです。本アプリの不具合について、イベント主催者およびカタログ運営者は一切の責任を負いません。',
  tabs: {
    Circles: 'サークル',
    Checklist: 'チェック',
    Map: 'マップ',
    Search: '検索',
    Settings: '設定',
  },
  unvisitedCount: '未訪問 {{count, number}}件',
};
