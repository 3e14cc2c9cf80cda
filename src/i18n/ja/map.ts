import type { map as english } from '../en/map';
import type { Translation } from '../translation';

export const map: Translation<typeof english> = {
  location: '配置',
  openMap: 'マップを開く',
  showOnMap: '{{spaceCode}}をマップで表示',
  hallMap: '{{day}} {{area}}の配置図',
  fit: 'ホール全体を表示',
  previous: '前の未訪問サークル',
  next: '次の未訪問サークル',
  nextCaption: '次 · このホールは残り{{count, number}}',
  selectedCaption: '選択中 · 残り{{count, number}}',
  selected: '選択中',
  nothingChecked: 'チェックはありません',
  nothingCheckedHint: 'スペースをタップで詳細へ',
  allVisited: 'このホールは巡回完了',
  allVisitedHint_other: '{{count, number}}サークルを回りました',
  goToArea: '{{area}}へ · 残り{{count, number}}',
  chooseCircle: 'このスペースのサークル',
};
