import { z } from 'zod';
import { countCodePoints, replaceLoneSurrogates } from './text';

export const MAX_PRICE = 9_999_999;
export const MAX_ITEM_TITLE_LENGTH = 100;

// Japanese keyboards show the backslash as a yen sign.
const PRICE_PATTERN = /^[¥\\]?\s*(\d{1,3}(?:,\d{3})+|\d+)\s*(?:円|yen)?$/i;

/** Reads yen as people type it, such as '１，０００円' or '¥1,000'. Returns null for other text and above MAX_PRICE. */
export function parsePrice(text: string): number | null {
  const digits = PRICE_PATTERN.exec(text.normalize('NFKC').trim())?.[1];
  const price = Number(digits?.replaceAll(',', ''));
  return price <= MAX_PRICE ? price : null;
}

/** The messages of `ownItemSchema`, which are keys of the translated strings. */
export type OwnItemError = 'titleRequired' | 'titleTooLong' | 'priceInvalid';

export const ownItemSchema = z.object({
  title: z
    .string()
    .trim()
    .min(1, 'titleRequired')
    .refine(
      title => countCodePoints(title) <= MAX_ITEM_TITLE_LENGTH,
      'titleTooLong',
    )
    .transform(replaceLoneSurrogates),
  price: z.string().transform(parsePrice).pipe(z.number('priceInvalid')),
});

export type OwnItemInput = z.input<typeof ownItemSchema>;
export type OwnItem = z.output<typeof ownItemSchema>;
