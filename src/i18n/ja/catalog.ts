import type { catalog as english } from '../en/catalog';
import type { Translation } from '../translation';

export const catalog: Translation<typeof english> = {
  day: '開催日',
  dayNumber: '{{day}}日目',
  allDays: '全日程',
  district: '地区',
  districts: { east: '東', west: '西', south: '南', north: '北' },
  hall: 'ホール',
  hallName: '{{hall}}ホール',
  areaName: '{{district}}{{hall}}',
  spaceCode: '{{district}}{{blockCode}}-{{space}}',
  circleCount_other: '{{count, number}}サークル',
  colorNumber: 'カラー{{colorIndex}}',
  visited: '訪問済み',
  visitedCircle: '訪問済み: {{circle}}',
  unvisitedCircle: '未訪問: {{circle}}',
  markVisited: '訪問済みにする',
  chooseColor: 'カラーを選ぶ',
  remove: 'リストから外す',
  removedCircle: '外しました: {{circle}}',
  removeTitle: 'リストから外しますか？',
  removeMessage: 'このサークルのメモも削除されます。',
  unknownCircle: '不明なサークル',
  unknownCircleId: 'ID {{circleId}}',
};
