import type { CalendarDate } from './calendarDate';
import type { ErrorDetails } from './errors';
import { countCharacters } from './text';
import { isLostState, MAX_STORY_LENGTH, type ToothFields } from './tooth';

export interface ToothDateLimits {
  birthDate: CalendarDate;
  today: CalendarDate;
}

type ToothViolation = ErrorDetails & {
  field: 'looseDate' | 'lostDate' | 'adultEruptedDate' | 'story';
};

/**
 * Returns the first rule that `fields` breaks. `adultEruptedDate` is optional and may precede
 * `lostDate`, because an adult tooth often shows behind the milk tooth.
 */
export function validateToothFields(
  fields: ToothFields,
  { birthDate, today }: ToothDateLimits,
): ToothViolation | null {
  const { state, looseDate, lostDate, story } = fields;
  if (state === 'loose' && !looseDate) return { field: 'looseDate', code: 'dateRequired' };
  if (isLostState(state) && !lostDate) return { field: 'lostDate', code: 'dateRequired' };

  for (const field of ['lostDate', 'looseDate', 'adultEruptedDate'] as const) {
    const date = fields[field];
    if (!date) continue;
    if (date < birthDate) return { field, code: 'dateBeforeBirth', conflictingDate: birthDate };
    if (date > today) return { field, code: 'dateInFuture', conflictingDate: today };
  }

  if (looseDate && lostDate && looseDate > lostDate) {
    return { field: 'looseDate', code: 'looseDateAfterLostDate', conflictingDate: lostDate };
  }
  if (story && countCharacters(story) > MAX_STORY_LENGTH) {
    return { field: 'story', code: 'storyTooLong' };
  }
  return null;
}

/**
 * Returns the limits for an edit of `savedFields`. A date recorded in a time zone that is ahead of
 * the current one can be later than `today`, and must not block other edits of that tooth.
 */
export function getEditLimits(savedFields: ToothFields, limits: ToothDateLimits): ToothDateLimits {
  const { looseDate, lostDate, adultEruptedDate } = savedFields;
  const dates = [limits.today, looseDate, lostDate, adultEruptedDate];
  const latestDate = dates
    .filter((date) => date !== null)
    .sort()
    .at(-1);
  return { ...limits, today: latestDate ?? limits.today };
}
