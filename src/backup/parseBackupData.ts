import type { CalendarDate } from '@/domain/calendarDate';

import { type BackupData, backupSchema, headerSchema } from './backupSchema';
import { findRuleViolation } from './findRuleViolation';
import { DATA_ENTRY_NAME, SCHEMA_VERSION } from './format';
import { ImportRejectionError } from './importRejection';

/** UTC+14, the time zone in which each date begins. */
const MAX_UTC_OFFSET_MS = 14 * 60 * 60 * 1000;

/** Validates `json`, the content of data.json in `fileName`, against the schema and the rules. */
export function parseBackupData(json: unknown, fileName: string, now: Date): BackupData {
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new ImportRejectionError({ code: 'notBackup', fileName });
  if (Number(header.data.schemaVersion) > SCHEMA_VERSION) {
    throw new ImportRejectionError({ code: 'newerVersion' });
  }

  const { data, error } = backupSchema.safeParse(json);
  if (error) throw createDataError(error.issues[0]?.path.join('.'));
  const violationPath = findRuleViolation(data, getLatestValidDate(data, now));
  if (violationPath) throw createDataError(violationPath);
  return data;
}

/** The exporting phone may be in any time zone, and either phone's clock may be wrong. */
function getLatestValidDate({ exportedAt }: BackupData, now: Date): CalendarDate {
  const latestTime = Math.max(now.getTime(), Date.parse(exportedAt));
  return new Date(latestTime + MAX_UTC_OFFSET_MS).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

function createDataError(path = ''): ImportRejectionError {
  return new ImportRejectionError({ code: 'invalidData', location: `${DATA_ENTRY_NAME}: ${path}` });
}
