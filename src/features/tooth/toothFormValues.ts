import { z } from 'zod/v3';

import type { ErrorDetails } from '@/domain/errors';
import { EMPTY_GIFT_FIELDS, type GiftFields, validateGift } from '@/domain/gift';
import { formatAmountInput, parseAmount } from '@/domain/money';
import { trimToNull } from '@/domain/text';
import { isLostState, TOOTH_STATES } from '@/domain/tooth';
import type { ToothRecord } from '@/domain/toothRecord';
import { normalizeToothFields } from '@/domain/toothState';
import { type ToothDateLimits, validateToothFields } from '@/domain/toothValidation';
import type { Formatter } from '@/i18n/formatter';

export const toothFormSchema = z.object({
  state: z.enum(TOOTH_STATES),
  looseDate: z.nullable(z.string()),
  lostDate: z.nullable(z.string()),
  isLostDateApproximate: z.boolean(),
  adultEruptedDate: z.nullable(z.string()),
  story: z.string(),
  reminderOverrideAt: z.nullable(z.string()),
  photos: z.array(
    z.object({
      id: z.string(),
      fileUri: z.string(),
      width: z.number(),
      height: z.number(),
      takenAt: z.string(),
    }),
  ),
  hasMoney: z.boolean(),
  amountText: z.string(),
  currency: z.string(),
  hasPresent: z.boolean(),
  presentText: z.string(),
  hasLetter: z.boolean(),
});

export type ToothFormValues = z.infer<typeof toothFormSchema>;

type FormViolation = ErrorDetails & { field: keyof ToothFormValues };

export function toFormValues(
  { tooth, photos, gifts }: ToothRecord,
  formatter: Formatter,
): ToothFormValues {
  const money = gifts.find((gift) => gift.type === 'money');
  const present = gifts.find((gift) => gift.type === 'present');
  const currency = money?.currency ?? formatter.defaultCurrency;
  return toothFormSchema.parse({
    ...tooth,
    story: tooth.story ?? '',
    photos,
    hasMoney: money !== undefined,
    amountText: money ? formatAmountInput(money.amountMinor ?? 0, currency, formatter.locale) : '',
    currency,
    hasPresent: present !== undefined,
    presentText: present?.presentText ?? '',
    hasLetter: gifts.some((gift) => gift.type === 'letter'),
  } satisfies ToothFormValues);
}

export function toGifts(values: ToothFormValues, locale: string): GiftFields[] {
  const { currency } = values;
  const amount = parseAmount(values.amountText, currency, locale);
  const gifts: GiftFields[] = [];
  if (values.hasMoney && amount.isValid) {
    gifts.push({ ...EMPTY_GIFT_FIELDS, type: 'money', amountMinor: amount.amountMinor, currency });
  }
  if (values.hasPresent) gifts.push(toPresent(values));
  if (values.hasLetter) gifts.push({ ...EMPTY_GIFT_FIELDS, type: 'letter' });
  return gifts;
}

function toPresent(values: ToothFormValues): GiftFields {
  return { ...EMPTY_GIFT_FIELDS, type: 'present', presentText: trimToNull(values.presentText) };
}

export function listViolations(
  values: ToothFormValues,
  limits: ToothDateLimits,
  locale: string,
): FormViolation[] {
  const toothViolation = validateToothFields(normalizeToothFields(values), limits);
  const violations: FormViolation[] = toothViolation ? [toothViolation] : [];
  if (!isLostState(values.state)) return violations;

  const amount = parseAmount(values.amountText, values.currency, locale);
  if (values.hasMoney && !amount.isValid) {
    violations.push({ field: 'amountText', code: amount.errorCode });
  }
  const presentViolation = values.hasPresent && validateGift(toPresent(values));
  if (presentViolation) violations.push({ field: 'presentText', ...presentViolation });
  return violations;
}

/** Compares what a save would store, so "2" equals "2.00" and a state tapped and tapped back is no change. */
export function areValuesEqual(
  first: ToothFormValues,
  second: ToothFormValues,
  locale: string,
): boolean {
  const serializeValues = (values: ToothFormValues) =>
    JSON.stringify([
      normalizeToothFields(values),
      trimToNull(values.story),
      values.photos.map((photo) => photo.id),
      values.hasMoney,
      toGifts(values, locale),
    ]);
  return serializeValues(first) === serializeValues(second);
}
