import './installBuffer';

import JSZip from 'jszip';

import type { ZipEntry } from './listZipEntries';
import { DIRECTORY_RECORD, END_RECORD, LOCAL_HEADER } from './records';
import { ZipError, type ZipFile } from './zipFile';

/**
 * Returns the content of `entry`, inflated and checked against its CRC.
 *
 * JSZip reads only a whole archive in memory, and checks all its CRCs without yielding. It is
 * therefore given an archive of this entry alone: the entry's bytes and a new central directory.
 */
export async function readZipEntry(zipFile: ZipFile, entry: ZipEntry): Promise<Uint8Array> {
  const localRecord = await readLocalRecord(zipFile, entry);
  const directory = createDirectory(entry, localRecord.length);
  const archive = new Uint8Array(localRecord.length + directory.length);
  archive.set(localRecord);
  archive.set(directory, localRecord.length);

  const zip = await JSZip.loadAsync(archive, { checkCRC32: true }).catch((cause: unknown) => {
    throw new ZipError('corrupt', { cause });
  });
  const content = await Object.values(zip.files)[0]?.async('uint8array');
  if (content?.length !== entry.size) throw new ZipError('corrupt');
  return content;
}

/** Returns the local header of `entry` followed by its compressed data. */
async function readLocalRecord(zipFile: ZipFile, entry: ZipEntry): Promise<Buffer> {
  const header = await zipFile.readRange(entry.localHeaderOffset, LOCAL_HEADER.length);
  const headerLength =
    LOCAL_HEADER.length +
    header.readUInt16LE(LOCAL_HEADER.nameLength) +
    header.readUInt16LE(LOCAL_HEADER.extraLength);
  return zipFile.readRange(entry.localHeaderOffset, headerLength + entry.compressedSize);
}

/** Returns the central directory and end record of an archive that holds `entry` at offset 0. */
function createDirectory(entry: ZipEntry, directoryOffset: number): Buffer {
  const record = Buffer.alloc(DIRECTORY_RECORD.length);
  record.write(DIRECTORY_RECORD.signature);
  record.writeUInt16LE(entry.compressionMethod, DIRECTORY_RECORD.compressionMethod);
  record.writeUInt32LE(entry.crc32, DIRECTORY_RECORD.crc32);
  record.writeUInt32LE(entry.compressedSize, DIRECTORY_RECORD.compressedSize);
  record.writeUInt32LE(entry.size, DIRECTORY_RECORD.size);

  const endRecord = Buffer.alloc(END_RECORD.length);
  endRecord.write(END_RECORD.signature);
  endRecord.writeUInt16LE(1, END_RECORD.entryCount);
  endRecord.writeUInt32LE(record.length, END_RECORD.directorySize);
  endRecord.writeUInt32LE(directoryOffset, END_RECORD.directoryOffset);
  return Buffer.concat([record, endRecord]);
}
