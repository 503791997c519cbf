import JSZip from 'jszip';

import type { JournalRows } from '@/domain/journalRows';

import type { FakeDocument } from '../fakes/documentPicker.fake';

type ZipContent = Record<string, Buffer>;

export type DataJson = JournalRows & Record<string, unknown>;

export async function unzipDocument({ bytes }: Pick<FakeDocument, 'bytes'>): Promise<ZipContent> {
  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
  const content: ZipContent = {};
  for (const entry of zip.file(/./)) content[entry.name] = await entry.async('nodebuffer');
  return content;
}

/** Deflates `content` with data descriptors, as the archivers of macOS and Windows do. */
export async function zipDocument(content: ZipContent): Promise<FakeDocument> {
  const zip = new JSZip();
  for (const [name, bytes] of Object.entries(content)) zip.file(name, bytes);
  const options = { type: 'uint8array', compression: 'DEFLATE', streamFiles: true } as const;
  return { name: 'Archive.zip', bytes: await zip.generateAsync(options) };
}

export async function editEntries(
  backup: FakeDocument,
  edit: (entries: [name: string, bytes: Buffer][]) => [string, Buffer][],
): Promise<FakeDocument> {
  return zipDocument(Object.fromEntries(edit(Object.entries(await unzipDocument(backup)))));
}

export async function editDataText(
  backup: FakeDocument,
  edit: (text: string) => string,
  encoding: BufferEncoding = 'utf8',
): Promise<FakeDocument> {
  const content = await unzipDocument(backup);
  const text = edit(String(content['data.json']));
  return zipDocument({ ...content, 'data.json': Buffer.from(text, encoding) });
}

export function editData(
  backup: FakeDocument,
  edit: (data: DataJson) => object,
): Promise<FakeDocument> {
  return editDataText(backup, (text) => JSON.stringify(edit(JSON.parse(text) as DataJson)));
}

export function editBytes(backup: FakeDocument, edit: (bytes: Buffer) => void): FakeDocument {
  const bytes = Buffer.from(backup.bytes);
  edit(bytes);
  return { ...backup, bytes };
}

export function flipBit(backup: FakeDocument, offset: number, bitIndex = 0): FakeDocument {
  return editBytes(backup, (bytes) =>
    bytes.writeUInt8(bytes.readUInt8(offset) ^ (1 << bitIndex), offset),
  );
}
