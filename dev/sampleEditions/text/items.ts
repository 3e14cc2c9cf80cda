import type { Random } from '../random';
import type { SampleItem } from '../types';
import { GOODS, TITLE_TEMPLATES } from './phrases';
import { fillRandomTemplate } from './templates';

const ITEM_COUNTS = [0, 0, 1, 1, 2, 2, 2, 3, 3, 4, 6];
const BOOK_PRICES = [500, 1000, 300, 700, 800, 600, 400, 1500, 1200, 2000];
const PAPER_SIZES = ['B5', 'A5', 'A4', 'B6', '文庫'];

/** Returns a circle's items, each with its own title. Some circles have none. */
export function createItems(
  random: Random,
  publication: string | null,
): SampleItem[] {
  const series = publication ?? fillRandomTemplate(random, TITLE_TEMPLATES);
  const itemCount = random.pickValue(ITEM_COUNTS);
  const latestVolume = itemCount + random.nextInteger(0, 4);
  const itemsByTitle = new Map<string, SampleItem>();
  for (let index = 0; index < itemCount; index++) {
    const isFirst = index === 0;
    const isNew = random.nextBoolean(isFirst ? 0.9 : 0.3);
    const title =
      isFirst || random.nextBoolean(0.4)
        ? `${series} ${latestVolume - index}`
        : fillRandomTemplate(random, TITLE_TEMPLATES);
    const item =
      !isFirst && random.nextBoolean(0.3)
        ? createGoods(random, series, isNew)
        : createBook(random, title, isNew);
    itemsByTitle.set(item.title, item);
  }
  return [...itemsByTitle.values()];
}

function createBook(random: Random, title: string, isNew: boolean): SampleItem {
  const pageCount = 4 * random.nextInteger(4, 24);
  return {
    title,
    isNew,
    price: random.pickSkewedValue(BOOK_PRICES),
    format: `${random.pickSkewedValue(PAPER_SIZES)} · ${pageCount}ページ`,
  };
}

function createGoods(
  random: Random,
  series: string,
  isNew: boolean,
): SampleItem {
  const { name, format, prices } = random.pickValue(GOODS);
  const price = random.pickValue(prices);
  return { title: `${series} ${name}`, isNew, price, format };
}
