import type { circles as english } from '../en/circles';
import type { Translation } from '../translation';

export const circles: Translation<typeof english> = {
  blocks: 'ブロック',
  blockTitle: '{{code}}ブロック',
  checkedCount: 'チェック{{count, number}}件',
  nextBlock: '次のブロック',
  previousBlock: '前のブロック',
  firstBlock: '{{day}}の最初のブロックです',
  lastBlock: '{{day}}の最後のブロックです',
  downloadCuts: 'カラーカットをダウンロードすると絵が表示されます',
  empty: 'この開催回のサークルはまだ掲載されていません',
  openSettings: '設定を開く',
};
