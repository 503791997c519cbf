// docs/backup-format.md describes the format.

export const FORMAT_NAME = 'tooth-fairy-journal';
export const SCHEMA_VERSION = 1;

export const DATA_ENTRY_NAME = 'data.json';
/** Present in each ZIP file of a numbered set, and only there. */
export const PART_ENTRY_NAME = 'part.json';

export const MEGABYTE = 1_000_000;

/** Export starts another part before a ZIP file exceeds this size. */
export const MAX_PART_SIZE = 300 * MEGABYTE;
/** Import refuses a ZIP file that exceeds this size, packed or unpacked. */
export const MAX_ARCHIVE_SIZE = 512 * MEGABYTE;
/** Import refuses to read a larger entry into memory. A stored photo is below a tenth of it. */
export const MAX_ENTRY_SIZE = 64 * MEGABYTE;
