// Reads a zip archive through its central directory, because fflate's streaming reader truncates an
// entry that contains a zip signature. The field offsets are those of PKWARE's APPNOTE, section 4.3.
import { inflateSync, strFromU8, ZipPassThrough } from 'fflate';

import { createBackupError } from '@/domain/backup/backupErrors';
import type { PickedFile } from '@/platform/files/fileExchange';

const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };
const ZIP64_END_RECORD_SIZE = 56;
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };
const END_RECORD = { signature: 0x06054b50, size: 22 };
const MAX_COMMENT_SIZE = 0xffff;
const ZIP64_EXTRA_FIELD_ID = 1;
/** The value of a 32-bit field whose real value is in the Zip64 extra field. */
const ZIP64_SENTINEL = 0xffffffff;
const ZIP64_VALUE_ORDER = ['size', 'compressedSize', 'headerOffset'] as const;
const METHOD_STORED = 0;
const METHOD_DEFLATED = 8;
/** Bounds the allocation for a deflated entry, which only a backup that was zipped again has. */
const MAX_INFLATED_SIZE = 64 * 1024 * 1024;

type ZipFile = Pick<PickedFile, 'size' | 'readBytes'>;

export interface ZipEntry {
  method: number;
  crc32: number;
  compressedSize: number;
  size: number;
  headerOffset: number;
}

/** Returns the entries of `file` by name. */
export async function readZipEntries(file: ZipFile): Promise<Map<string, ZipEntry>> {
  const directory = await readCentralDirectory(file);
  const entries = new Map<string, ZipEntry>();
  let offset = 0;
  while (offset < directory.length) {
    const header = directory.subarray(offset);
    if (readInteger(header, 0, 4) !== DIRECTORY_HEADER.signature)
      throw createBackupError('corrupt');
    const nameEnd = DIRECTORY_HEADER.size + readInteger(header, 28, 2);
    const extraEnd = nameEnd + readInteger(header, 30, 2);
    const commentEnd = extraEnd + readInteger(header, 32, 2);
    const name = strFromU8(header.subarray(DIRECTORY_HEADER.size, nameEnd));
    entries.set(name, parseEntry(header, findZip64Field(header.subarray(nameEnd, extraEnd))));
    offset += commentEnd;
  }
  return entries;
}

/** Returns the content of `entry`, verified against its size and CRC-32. */
export async function readZipEntry(file: ZipFile, entry: ZipEntry): Promise<Uint8Array> {
  const isStored = entry.method === METHOD_STORED && entry.compressedSize === entry.size;
  const isDeflated =
    entry.method === METHOD_DEFLATED &&
    Math.max(entry.size, entry.compressedSize) <= MAX_INFLATED_SIZE;
  if (!isStored && !isDeflated) throw createBackupError('corrupt');

  const header = await readRange(file, entry.headerOffset, LOCAL_HEADER.size);
  const headerSize = LOCAL_HEADER.size + readInteger(header, 26, 2) + readInteger(header, 28, 2);
  const data = await readRange(file, entry.headerOffset + headerSize, entry.compressedSize);
  const content = isStored ? data : inflateData(data, entry.size);
  if (content.length !== entry.size || computeCrc32(content) !== entry.crc32) {
    throw createBackupError('corrupt');
  }
  return content;
}

async function readCentralDirectory(file: ZipFile): Promise<Uint8Array> {
  const tailSize = Math.min(file.size, ZIP64_LOCATOR.size + END_RECORD.size + MAX_COMMENT_SIZE);
  const tail = await readRange(file, file.size - tailSize, tailSize);
  const endOffset = findEndRecord(tail);
  if (endOffset === null) {
    throw createBackupError((await hasZipSignature(file)) ? 'truncated' : 'notBackup');
  }

  const locatorOffset = endOffset - ZIP64_LOCATOR.size;
  if (locatorOffset < 0 || readInteger(tail, locatorOffset, 4) !== ZIP64_LOCATOR.signature) {
    const record = tail.subarray(endOffset);
    return readRange(file, readInteger(record, 16, 4), readInteger(record, 12, 4));
  }
  const zip64Offset = readInteger(tail, locatorOffset + 8, 8);
  const zip64Record = await readRange(file, zip64Offset, ZIP64_END_RECORD_SIZE);
  return readRange(file, readInteger(zip64Record, 48, 8), readInteger(zip64Record, 40, 8));
}

/** The comment of a real end record reaches the end of the file. A photo can hold the signature. */
function findEndRecord(tail: Uint8Array): number | null {
  const lastOffset = tail.length - END_RECORD.size;
  for (let offset = lastOffset; offset >= 0; offset--) {
    const hasSignature = readInteger(tail, offset, 4) === END_RECORD.signature;
    if (hasSignature && readInteger(tail, offset + 20, 2) === lastOffset - offset) return offset;
  }
  return null;
}

async function hasZipSignature(file: ZipFile): Promise<boolean> {
  if (file.size < 4) return false;
  return readInteger(await readRange(file, 0, 4), 0, 4) === LOCAL_HEADER.signature;
}

function parseEntry(header: Uint8Array, zip64Field: Uint8Array): ZipEntry {
  const entry: ZipEntry = {
    method: readInteger(header, 10, 2),
    crc32: readInteger(header, 16, 4),
    compressedSize: readInteger(header, 20, 4),
    size: readInteger(header, 24, 4),
    headerOffset: readInteger(header, 42, 4),
  };
  const zip64Keys = ZIP64_VALUE_ORDER.filter((key) => entry[key] === ZIP64_SENTINEL);
  for (const [index, key] of zip64Keys.entries()) {
    entry[key] = readInteger(zip64Field, index * 8, 8);
  }
  return entry;
}

/** Returns no bytes when `extraFields` has no Zip64 field. */
function findZip64Field(extraFields: Uint8Array): Uint8Array {
  let offset = 0;
  while (offset < extraFields.length) {
    const fieldId = readInteger(extraFields, offset, 2);
    const fieldEnd = offset + 4 + readInteger(extraFields, offset + 2, 2);
    if (fieldId === ZIP64_EXTRA_FIELD_ID) return extraFields.subarray(offset + 4, fieldEnd);
    offset = fieldEnd;
  }
  return new Uint8Array();
}

async function readRange(file: ZipFile, offset: number, length: number): Promise<Uint8Array> {
  if (offset + length > file.size) throw createBackupError('corrupt');
  return file.readBytes(offset, length);
}

/** Reads an unsigned little-endian integer. */
function readInteger(bytes: Uint8Array, offset: number, byteCount: 2 | 4 | 8): number {
  const field = bytes.subarray(offset, offset + byteCount);
  if (field.length < byteCount) throw createBackupError('corrupt');
  return field.reduceRight((value, byte) => value * 256 + byte, 0);
}

function inflateData(data: Uint8Array, inflatedSize: number): Uint8Array {
  try {
    return inflateSync(data, { out: new Uint8Array(inflatedSize) });
  } catch (error) {
    throw createBackupError('corrupt', error);
  }
}

/** fflate exposes its CRC-32 only through a zip entry, as a signed integer. */
function computeCrc32(bytes: Uint8Array): number {
  const entry = new ZipPassThrough('');
  entry.ondata = () => undefined;
  entry.push(bytes, true);
  return entry.crc >>> 0;
}
