import { z } from 'zod/v3';

import { GIFT_TYPES } from '@/domain/gift';
import { KEEPSAKE_KINDS } from '@/domain/keepsakeDoc';
import { LANGUAGES } from '@/domain/language';
import { NUMBERINGS } from '@/domain/numbering';
import { APPEARANCES, PAPER_SIZES, TOOTH_CHARACTERS } from '@/domain/settings';
import { trimToNull } from '@/domain/text';
import { TOOTH_STATES } from '@/domain/tooth';
import { TOOTH_POSITIONS } from '@/domain/toothPositions';

import { FORMAT_NAME, SCHEMA_VERSION } from './format';

const MAX_PART_COUNT = 999;

/** Ids appear in routes and links, so they hold no character that has a meaning there. */
const id = z.string().regex(/^[\w-]{1,100}$/);
const calendarDate = z.string().date();
/** Stored in UTC, because SQL compares timestamps as text. */
const timestamp = z
  .string()
  .datetime({ offset: true })
  .pipe(z.coerce.date())
  .transform((date) => date.toISOString());
const optionalText = z.nullable(z.string()).transform(trimToNull);
const nonNegativeInteger = z.number().int().safe().nonnegative();
const positiveInteger = z.number().int().safe().positive();

const childSchema = z.object({
  id,
  name: z.string(),
  birthDate: calendarDate,
  colour: z.string().regex(/^#[0-9a-f]{6}$/i),
  createdAt: timestamp,
  sortOrder: nonNegativeInteger,
});

const toothSchema = z.object({
  id,
  childId: id,
  position: z.enum(TOOTH_POSITIONS),
  state: z.enum(TOOTH_STATES),
  looseDate: z.nullable(calendarDate),
  lostDate: z.nullable(calendarDate),
  isLostDateApproximate: z.boolean(),
  adultEruptedDate: z.nullable(calendarDate),
  story: optionalText,
  reminderOverrideAt: z.nullable(timestamp),
  updatedAt: timestamp,
});

const photoSchema = z.object({
  id,
  toothId: id,
  fileUri: z.string().startsWith('photos/'),
  width: positiveInteger,
  height: positiveInteger,
  takenAt: timestamp,
  order: nonNegativeInteger,
});

const giftSchema = z.object({
  id,
  toothId: id,
  type: z.enum(GIFT_TYPES),
  amountMinor: z.nullable(nonNegativeInteger),
  currency: z.nullable(z.string().regex(/^[A-Z]{3}$/)),
  presentText: optionalText,
  letterDocId: z.nullable(id),
});

const keepsakeDocSchema = z.object({
  id,
  childId: id,
  toothId: z.nullable(id),
  kind: z.enum(KEEPSAKE_KINDS),
  templateId: z.string(),
  createdAt: timestamp,
  pdfUri: z.nullable(z.string()),
  letter: z.nullable(
    z.object({
      body: z.string(),
      language: z.enum(LANGUAGES),
      toothCharacter: z.enum(TOOTH_CHARACTERS),
    }),
  ),
});

const settingsSchema = z.object({
  numbering: z.enum(NUMBERINGS),
  language: z.enum(LANGUAGES),
  appearance: z.enum(APPEARANCES),
  reminderEnabled: z.boolean(),
  reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  activeChildId: z.nullable(id),
  toothCharacter: z.nullable(z.enum(TOOTH_CHARACTERS)),
  paperSize: z.nullable(z.enum(PAPER_SIZES)),
  freeChildId: z.nullable(id),
  lastExportAt: z.nullable(timestamp),
  unexportedLossCount: nonNegativeInteger,
});

/** The fields of data.json that every schema version has. */
export const headerSchema = z.object({
  format: z.literal(FORMAT_NAME),
  schemaVersion: z.unknown(),
});

/** Omits `reminders` and `entitlement`, which data.json holds but import must not trust. */
export const backupSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  exportedAt: timestamp,
  children: z.array(childSchema).min(1),
  teeth: z.array(toothSchema),
  photos: z.array(photoSchema),
  gifts: z.array(giftSchema),
  keepsakeDocs: z.array(keepsakeDocSchema),
  settings: settingsSchema,
});

export type BackupData = z.infer<typeof backupSchema>;

export const partSchema = z.object({
  backupId: id,
  partNumber: positiveInteger,
  partCount: positiveInteger.max(MAX_PART_COUNT),
});

export type PartInfo = z.infer<typeof partSchema>;
