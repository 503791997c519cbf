import {
  DIRECTORY_RECORD,
  END_RECORD,
  EXTRA_FIELD,
  LOCAL_HEADER,
  ZIP64_END_RECORD,
} from './records';
import { ZipError, type ZipFile } from './zipFile';

export interface ZipEntry {
  /** With forward slashes. It is untrusted text, and must never be used as a path. */
  name: string;
  compressionMethod: number;
  crc32: number;
  compressedSize: number;
  size: number;
  localHeaderOffset: number;
}

const MAX_COMMENT_LENGTH = 0xffff;
const ENCRYPTED_FLAG = 0x0001;
/** The value of a 32-bit field whose real value is in a ZIP64 record. */
const ZIP64_MARKER = 0xffffffff;
const ZIP64_EXTRA_FIELD_ID = 0x0001;

/** Reads only the central directory, so its cost does not depend on the size of the entries. */
export async function listZipEntries(zipFile: ZipFile): Promise<ZipEntry[]> {
  try {
    return parseDirectory(await readDirectory(zipFile));
  } catch (error) {
    // Buffer throws a RangeError when a record points past the end of the data.
    if ((error as Error).name === 'RangeError') throw new ZipError('corrupt', { cause: error });
    throw error;
  }
}

async function readDirectory(zipFile: ZipFile): Promise<Buffer> {
  if (zipFile.size < END_RECORD.length) throw new ZipError('notZip');
  const tailLength = Math.min(zipFile.size, END_RECORD.length + MAX_COMMENT_LENGTH);
  const tail = await zipFile.readRange(zipFile.size - tailLength, tailLength);
  const endOffset = tail.lastIndexOf(END_RECORD.signature);
  if (endOffset === -1) {
    const head = await zipFile.readRange(0, LOCAL_HEADER.signature.length);
    throw new ZipError(head.includes(LOCAL_HEADER.signature) ? 'truncated' : 'notZip');
  }

  const offset = tail.readUInt32LE(endOffset + END_RECORD.directoryOffset);
  if (offset !== ZIP64_MARKER) {
    return zipFile.readRange(offset, tail.readUInt32LE(endOffset + END_RECORD.directorySize));
  }
  const zip64EndOffset = tail.lastIndexOf(ZIP64_END_RECORD.signature);
  return zipFile.readRange(
    readUInt64(tail, zip64EndOffset + ZIP64_END_RECORD.directoryOffset),
    readUInt64(tail, zip64EndOffset + ZIP64_END_RECORD.directorySize),
  );
}

function parseDirectory(directory: Buffer): ZipEntry[] {
  const entries: ZipEntry[] = [];
  let recordOffset = 0;
  const readUInt16 = (fieldOffset: number) => directory.readUInt16LE(recordOffset + fieldOffset);
  const readUInt32 = (fieldOffset: number) => directory.readUInt32LE(recordOffset + fieldOffset);

  while (recordOffset < directory.length) {
    if (directory.indexOf(DIRECTORY_RECORD.signature, recordOffset) !== recordOffset) {
      throw new ZipError('corrupt');
    }
    if (readUInt16(DIRECTORY_RECORD.flags) & ENCRYPTED_FLAG) throw new ZipError('encrypted');

    const nameOffset = recordOffset + DIRECTORY_RECORD.length;
    const extraOffset = nameOffset + readUInt16(DIRECTORY_RECORD.nameLength);
    const commentOffset = extraOffset + readUInt16(DIRECTORY_RECORD.extraLength);
    const zip64Values = readZip64Values(directory, extraOffset, commentOffset);
    const widenValue = (value: number) =>
      value === ZIP64_MARKER ? (zip64Values.shift() ?? value) : value;

    entries.push({
      // Windows PowerShell separates directories with backslashes.
      name: directory.toString('utf8', nameOffset, extraOffset).replaceAll('\\', '/'),
      compressionMethod: readUInt16(DIRECTORY_RECORD.compressionMethod),
      crc32: readUInt32(DIRECTORY_RECORD.crc32),
      // ZIP64 stores these three in this order.
      size: widenValue(readUInt32(DIRECTORY_RECORD.size)),
      compressedSize: widenValue(readUInt32(DIRECTORY_RECORD.compressedSize)),
      localHeaderOffset: widenValue(readUInt32(DIRECTORY_RECORD.localHeaderOffset)),
    });
    recordOffset = commentOffset + readUInt16(DIRECTORY_RECORD.commentLength);
  }
  return entries;
}

function readZip64Values(directory: Buffer, startOffset: number, endOffset: number): number[] {
  let fieldOffset = startOffset;
  while (fieldOffset + EXTRA_FIELD.length <= endOffset) {
    const dataOffset = fieldOffset + EXTRA_FIELD.length;
    const dataLength = directory.readUInt16LE(fieldOffset + EXTRA_FIELD.dataLength);
    if (directory.readUInt16LE(fieldOffset + EXTRA_FIELD.id) === ZIP64_EXTRA_FIELD_ID) {
      return Array.from({ length: dataLength / 8 }, (_, index) =>
        readUInt64(directory, dataOffset + index * 8),
      );
    }
    fieldOffset = dataOffset + dataLength;
  }
  return [];
}

function readUInt64(buffer: Buffer, offset: number): number {
  return buffer.readUInt32LE(offset) + buffer.readUInt32LE(offset + 4) * 2 ** 32;
}
