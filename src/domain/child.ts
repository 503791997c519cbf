import type { CalendarDate, Timestamp } from './calendarDate';
import type { ErrorDetails } from './errors';
import { countCharacters } from './text';
import type { Tooth } from './tooth';

export const MAX_NAME_LENGTH = 40;

export const AVATAR_COLOURS = [
  { name: 'pink', value: '#F5C4DD' },
  { name: 'peach', value: '#FFD0B0' },
  { name: 'yellow', value: '#FFE29A' },
  { name: 'mint', value: '#BDE8D2' },
  { name: 'blue', value: '#BBDAF7' },
  { name: 'lilac', value: '#D5C4F7' },
] as const;

export interface Child {
  id: string;
  name: string;
  birthDate: CalendarDate;
  /** The avatar's background, as `#RRGGBB`. */
  colour: string;
  createdAt: Timestamp;
  sortOrder: number;
}

export type ChildProfile = Pick<Child, 'name' | 'birthDate' | 'colour'>;

/** Falls back to the first child when none has `activeChildId`. */
export function findActiveChild(
  children: readonly Child[],
  activeChildId: string | null,
): Child | undefined {
  return children.find((child) => child.id === activeChildId) ?? children[0];
}

/** Pasted text can hold zero-width spaces and direction marks. Joiners stay: some scripts need them. */
const INVISIBLE_CHARACTER_PATTERN = /[\u200B\u200E\u200F\u202A-\u202E]/g;

export function normalizeName(name: string): string {
  return name.normalize('NFC').replace(INVISIBLE_CHARACTER_PATTERN, '').replace(/\s+/g, ' ').trim();
}

export function validateName(name: string): ErrorDetails | null {
  const length = countCharacters(normalizeName(name));
  if (length === 0) return { code: 'nameRequired' };
  return length > MAX_NAME_LENGTH ? { code: 'nameTooLong' } : null;
}

/** Checks that `birthDate` is not after `today` or after any date recorded in `teeth`. */
export function validateBirthDate(
  birthDate: CalendarDate,
  today: CalendarDate,
  teeth: readonly Tooth[],
): ErrorDetails | null {
  if (birthDate > today) return { code: 'dateInFuture', conflictingDate: today };
  const [earliestDate] = teeth
    .flatMap((tooth) => [tooth.looseDate, tooth.lostDate, tooth.adultEruptedDate])
    .filter((date) => date !== null)
    .sort();
  if (earliestDate && birthDate > earliestDate) {
    return { code: 'birthDateAfterToothDate', conflictingDate: earliestDate };
  }
  return null;
}

/** Compares names regardless of letter case, spacing, apostrophe style and normalization form. */
export function isSameName(first: string, second: string): boolean {
  return foldName(first) === foldName(second);
}

function foldName(name: string): string {
  // Upper case maps "ß" to "SS" and both Greek sigmas to one letter; lower case does not.
  return normalizeName(name).replace(/[‘’]/g, "'").toUpperCase().normalize('NFKC');
}

/** A long name is shown one text size smaller. */
export function isLongName(name: string): boolean {
  return countCharacters(name) > 12;
}

export function getInitial(name: string): string {
  return (Array.from(normalizeName(name))[0] ?? '').toUpperCase();
}

/** Returns the first avatar colour that none of `children` has. */
export function suggestColour(children: readonly Child[]): string {
  const unusedColour = AVATAR_COLOURS.find(({ value }) =>
    children.every((child) => child.colour !== value),
  );
  return (unusedColour ?? AVATAR_COLOURS[0]).value;
}
