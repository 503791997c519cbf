import type { ErrorDetails } from './errors';
import { MAX_AMOUNT_MINOR } from './money';
import { countCharacters } from './text';

export const GIFT_TYPES = ['money', 'present', 'letter'] as const;
export type GiftType = (typeof GIFT_TYPES)[number];

export const MAX_PRESENT_TEXT_LENGTH = 80;

export interface GiftFields {
  type: GiftType;
  amountMinor: number | null;
  /** An ISO 4217 code. */
  currency: string | null;
  presentText: string | null;
}

/** A tooth has at most one gift of each type. */
export interface FairyGift extends GiftFields {
  id: string;
  toothId: string;
  letterDocId: string | null;
}

export const EMPTY_GIFT_FIELDS = { amountMinor: null, currency: null, presentText: null };

export function validateGift(gift: GiftFields): ErrorDetails | null {
  if (countCharacters(gift.presentText ?? '') > MAX_PRESENT_TEXT_LENGTH) {
    return { code: 'presentTextTooLong' };
  }
  if (gift.type !== 'money') return null;
  if (gift.amountMinor === null || gift.currency === null) return { code: 'amountRequired' };
  if (!Number.isInteger(gift.amountMinor)) return { code: 'amountTooPrecise' };
  if (gift.amountMinor < 0) return { code: 'amountNegative' };
  return gift.amountMinor > MAX_AMOUNT_MINOR ? { code: 'amountTooLarge' } : null;
}

export function compareGifts(first: GiftFields, second: GiftFields): number {
  return GIFT_TYPES.indexOf(first.type) - GIFT_TYPES.indexOf(second.type);
}
