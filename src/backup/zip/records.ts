// The fixed length and field offsets of each ZIP record, in bytes. Fields are little-endian.

export const LOCAL_HEADER = {
  signature: 'PK\x03\x04',
  length: 30,
  nameLength: 26,
  extraLength: 28,
};

export const DIRECTORY_RECORD = {
  signature: 'PK\x01\x02',
  length: 46,
  flags: 8,
  compressionMethod: 10,
  crc32: 16,
  compressedSize: 20,
  size: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  localHeaderOffset: 42,
};

export const END_RECORD = {
  signature: 'PK\x05\x06',
  length: 22,
  entryCount: 10,
  directorySize: 12,
  directoryOffset: 16,
};

export const ZIP64_END_RECORD = {
  signature: 'PK\x06\x06',
  directorySize: 40,
  directoryOffset: 48,
};

export const EXTRA_FIELD = { length: 4, id: 0, dataLength: 2 };
