import type * as english from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english.settings> = {
  edition: '開催回',
  chooseEdition: '開催回を選ぶ',
  editionDownloaded: 'ダウンロード済み',
  noEditions: '公開中の開催回はまだありません',
  editionsUnavailable: '開催回を取得できません',
  untestedFormat: 'この開催回のデータ形式は動作未確認です',
  monthDayFormat: 'M/D',
  dayFormat: 'D',
  dateRange: '{{first}}〜{{last}}',
  dateRangeWithYear: '{{year}}/{{range}}',
  display: '表示',
  language: '言語',
  languages: { system: '端末の設定', en: 'English', ja: '日本語' },
  appearance: '外観',
  appearances: { system: '端末の設定', light: 'ライト', dark: 'ダーク' },
  account: 'アカウント',
  paidMember: '有料会員',
  unpaidMember: '有料会員ではありません',
  accountPage: 'アカウントページ',
  accountPageHint: '会員情報とチェックリストCSV',
  signOut: 'ログアウト',
  signOutTitle: 'ログアウトしますか？',
  signOutMessage:
    '再ログインには通信環境と有料会員登録が必要です。チェックリストはこの端末に残り、次のログイン時にそのまま使えます。',
  version: 'Meguri {{version}}',
};

export const downloads: Translation<typeof english.downloads> = {
  title: 'ダウンロード',
  freeSpace: '空き容量 {{size}}',
  kinds: {
    data: 'カタログデータ',
    cuts: 'カラーカット',
    items: '頒布物データ',
  },
  idle: '未取得',
  requiresData: 'カタログデータが必要',
  downloading: '取得中',
  unpacking: '展開中',
  paused: '一時停止中',
  cancelled: 'キャンセル済み',
  failed: '失敗',
  ready: '取得済み',
  outdated: '更新あり',
  progress: '{{done}} / {{total}}',
  download: '取得',
  resume: '再開',
  update: '更新',
  actionLabel: '{{action}}: {{name}}',
  firstRunHint:
    'カタログデータを取得すると、ほかのタブが使えるようになります。',
  pausedHint: '続きから再開できます。',
  previousVersionWorks: '端末にあるデータは引き続き使えます。',
  notEnoughStorage: '容量不足（{{megabytes}} MB必要）',
  corruptArchive: 'ダウンロードしたデータが壊れています',
  unsupportedFormat:
    'この開催回のデータ形式には対応していません。Meguriをアップデートしてください。',
  deleteTitles: {
    data: 'カタログデータを削除しますか？',
    cuts: 'カラーカットを削除しますか？',
    items: '頒布物データを削除しますか？',
  },
  deleteMessages: {
    data: 'カラーカットと頒布物データも削除されます。チェックリストは残り、データを取得し直すと元に戻ります。',
    cuts: '取得し直すまで、カットの代わりにスペース番号とサークル名を表示します。',
    items:
      '取得し直すまで、カタログの価格表示と頒布物の検索は使えません。チェックリストは残ります。',
  },
};
