import type { TFunction } from 'i18next';
import type { ColorIndex } from '@/domain/checklist';
import type { HallGroup } from '@/domain/checklistView';
import type { DetailedEntry, EntryMap } from '@/domain/detailedEntry';
import { listPurchases, type Purchase } from '@/domain/purchases';
import { formatArea, formatCircle, formatDay, formatYen } from './catalogText';

const INDENT = '    ';

export function formatPrice(t: TFunction, price: number): string {
  return price === 0 ? t('detail.items.free') : formatYen(price);
}

export function formatQuantity(t: TFunction, quantity: number): string {
  return quantity === 0 ? t('detail.items.skip') : `×${quantity}`;
}

/** Such as 'Day 1 · East 7'. */
export function formatHallGroup(t: TFunction, area: HallGroup['area']): string {
  return area
    ? t('checklist.hallGroup', {
        day: formatDay(t, area.day),
        area: formatArea(t, area),
      })
    : t('checklist.unknownGroup');
}

interface SharedChecklist {
  editionTitle: string;
  groups: Iterable<HallGroup>;
  entries: EntryMap;
  getColorLabel: (colorIndex: ColorIndex) => string;
}

/** Formats the visible rows as plain text, with each circle's memo and the items to buy. */
export function formatSharedChecklist(
  t: TFunction,
  { editionTitle, groups, entries, getColorLabel }: SharedChecklist,
): string {
  const formatCheckbox = (isChecked: boolean) => (isChecked ? '☑' : '☐');

  const formatPurchase = ({ isPurchased, title, price, quantity }: Purchase) =>
    `${formatCheckbox(isPurchased)} ${title} ${formatPrice(t, price)} ${formatQuantity(t, quantity)}`;

  function formatEntry(entry: DetailedEntry | undefined): string[] {
    if (!entry?.colorIndex) {
      return [];
    }
    const details = [
      ...(entry.memo === '' ? [] : entry.memo.split('\n')),
      ...listPurchases(entry.items, entry.purchases)
        .filter(purchase => purchase.quantity > 0)
        .map(formatPurchase),
    ];
    return [
      `${formatCheckbox(entry.visited)} ${formatCircle(t, entry.circle)} [${getColorLabel(entry.colorIndex)}]`,
      ...details.map(line => INDENT + line),
    ];
  }

  const sections = [...groups]
    .filter(group => group.circleIds.length > 0)
    .map(group =>
      [
        formatHallGroup(t, group.area),
        ...group.circleIds.flatMap(id => formatEntry(entries.get(id))),
      ].join('\n'),
    );
  return [editionTitle, ...sections].join('\n\n');
}
