import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { PRODUCT_TYPES } from '@/domain/entitlement';
import { GIFT_TYPES } from '@/domain/gift';
import { KEEPSAKE_KINDS, type SavedLetter } from '@/domain/keepsakeDoc';
import { LANGUAGES } from '@/domain/language';
import { NUMBERINGS } from '@/domain/numbering';
import { REMINDER_STATUSES } from '@/domain/reminder';
import { APPEARANCES, PAPER_SIZES, TOOTH_CHARACTERS } from '@/domain/settings';
import { TOOTH_STATES } from '@/domain/tooth';
import { TOOTH_POSITIONS } from '@/domain/toothPositions';

/** The primary key of the only row in `settings` and in `entitlement`. */
export const SINGLETON_ID = 1;

export const childrenTable = sqliteTable('children', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  birthDate: text('birth_date').notNull(),
  colour: text('colour').notNull(),
  createdAt: text('created_at').notNull(),
  sortOrder: integer('sort_order').notNull(),
});

const referenceChild = () =>
  text('child_id').references(() => childrenTable.id, { onDelete: 'cascade' });

export const teethTable = sqliteTable(
  'teeth',
  {
    id: text('id').primaryKey(),
    childId: referenceChild().notNull(),
    position: text('position', { enum: TOOTH_POSITIONS }).notNull(),
    state: text('state', { enum: TOOTH_STATES }).notNull(),
    looseDate: text('loose_date'),
    lostDate: text('lost_date'),
    isLostDateApproximate: integer('is_lost_date_approximate', { mode: 'boolean' }).notNull(),
    adultEruptedDate: text('adult_erupted_date'),
    story: text('story'),
    reminderOverrideAt: text('reminder_override_at'),
    updatedAt: text('updated_at').notNull(),
  },
  (table) => [
    uniqueIndex('teeth_child_position').on(table.childId, table.position),
    index('teeth_lost_date').on(table.lostDate),
    index('teeth_reminder_override_at').on(table.reminderOverrideAt),
  ],
);

const referenceTooth = () =>
  text('tooth_id').references(() => teethTable.id, { onDelete: 'cascade' });

export const photosTable = sqliteTable(
  'photos',
  {
    id: text('id').primaryKey(),
    toothId: referenceTooth().notNull(),
    fileUri: text('file_uri').notNull(),
    width: integer('width').notNull(),
    height: integer('height').notNull(),
    takenAt: text('taken_at').notNull(),
    order: integer('sort_order').notNull(),
  },
  (table) => [index('photos_tooth').on(table.toothId)],
);

export const keepsakeDocsTable = sqliteTable(
  'keepsake_docs',
  {
    id: text('id').primaryKey(),
    childId: referenceChild().notNull(),
    toothId: referenceTooth(),
    kind: text('kind', { enum: KEEPSAKE_KINDS }).notNull(),
    templateId: text('template_id').notNull(),
    createdAt: text('created_at').notNull(),
    pdfUri: text('pdf_uri'),
    letter: text('letter', { mode: 'json' }).$type<SavedLetter>(),
  },
  (table) => [
    index('keepsake_docs_child').on(table.childId),
    index('keepsake_docs_tooth').on(table.toothId),
  ],
);

export const giftsTable = sqliteTable(
  'fairy_gifts',
  {
    id: text('id').primaryKey(),
    toothId: referenceTooth().notNull(),
    type: text('type', { enum: GIFT_TYPES }).notNull(),
    amountMinor: integer('amount_minor'),
    currency: text('currency'),
    presentText: text('present_text'),
    letterDocId: text('letter_doc_id').references(() => keepsakeDocsTable.id, {
      onDelete: 'set null',
    }),
  },
  (table) => [uniqueIndex('fairy_gifts_tooth_type').on(table.toothId, table.type)],
);

export const remindersTable = sqliteTable(
  'reminders',
  {
    id: text('id').primaryKey(),
    toothId: referenceTooth().notNull(),
    fireAt: text('fire_at').notNull(),
    osNotificationId: text('os_notification_id'),
    status: text('status', { enum: REMINDER_STATUSES }).notNull(),
  },
  (table) => [
    index('reminders_tooth').on(table.toothId),
    index('reminders_status').on(table.status),
  ],
);

export const settingsTable = sqliteTable('settings', {
  id: integer('id').primaryKey(),
  numbering: text('numbering', { enum: NUMBERINGS }).notNull(),
  language: text('language', { enum: LANGUAGES }).notNull(),
  appearance: text('appearance', { enum: APPEARANCES }).notNull(),
  reminderEnabled: integer('reminder_enabled', { mode: 'boolean' }).notNull(),
  reminderTime: text('reminder_time').notNull(),
  activeChildId: text('active_child_id').references(() => childrenTable.id, {
    onDelete: 'set null',
  }),
  toothCharacter: text('tooth_character', { enum: TOOTH_CHARACTERS }),
  paperSize: text('paper_size', { enum: PAPER_SIZES }),
  freeChildId: text('free_child_id').references(() => childrenTable.id, { onDelete: 'set null' }),
  lastExportAt: text('last_export_at'),
  unexportedLossCount: integer('unexported_loss_count').notNull(),
});

export const entitlementTable = sqliteTable('entitlement', {
  id: integer('id').primaryKey(),
  isPlus: integer('is_plus', { mode: 'boolean' }).notNull(),
  productType: text('product_type', { enum: PRODUCT_TYPES }).notNull(),
  expiresAt: text('expires_at'),
  willAutoRenew: integer('will_auto_renew', { mode: 'boolean' }).notNull(),
  checkedAt: text('checked_at'),
});

/** Unsaved form values, kept because Android may destroy the app while the camera is open. */
export const toothDraftsTable = sqliteTable('tooth_drafts', {
  toothId: referenceTooth().primaryKey(),
  formValues: text('form_values', { mode: 'json' }).notNull(),
});

/**
 * Files that may be on disk although no row refers to them. A file is listed before it is written
 * and in the transaction that deletes its row, so an interrupted operation leaves none unlisted.
 */
export const unreferencedFilesTable = sqliteTable('unreferenced_files', {
  fileUri: text('file_uri').primaryKey(),
  /** The tooth whose unsaved form shows this file. */
  draftToothId: text('draft_tooth_id'),
});
