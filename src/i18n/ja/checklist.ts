import type { checklist as english } from '../en/checklist';
import type { Translation } from '../translation';

export const checklist: Translation<typeof english> = {
  title: 'チェック',
  hideVisited: '未訪問のみ',
  share: 'このリストを共有',
  couldNotShare: 'リストを共有できませんでした',
  allDistricts: 'すべて',
  colors: 'カラー',
  hallGroup: '{{day}} · {{area}}',
  unknownGroup: 'このカタログにないサークル',
  hallProgress: '{{visitedCount, number}} / {{circleCount, number}} 訪問済み',
  delisted: '掲載終了',
  visitedCount: '訪問済み {{count, number}}',
  progress: '訪問したサークル',
  unpriced_other: '価格情報なし {{count, number}}件',
  totals:
    '新刊 <amount>{{newTotal}}</amount> / 既刊 <amount>{{backTotal}}</amount> / 合計 <total>{{total}}</total>',
  plan: '購入済み {{purchased}} · 残り {{left}}',
  empty: 'まだチェックがありません。一覧でカットを長押ししてください',
  browse: 'サークルを見る',
  noMatches: '条件に合うサークルはありません',
  clearFilters: '絞り込みを解除',
  allVisited: 'すべて回りました',
  showVisited: '訪問済みも表示',
  colorLabels: {
    title: 'カラーラベル',
    hint: '「絶対買う」「おつかい」など、使い方に合わせて名前を付けられます。',
    limit: 'ラベルは{{limit}}文字までです',
  },
};
