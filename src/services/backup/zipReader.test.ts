import { strFromU8, strToU8, Zip, ZipPassThrough, type ZipInputFile } from 'fflate';

import { readZipEntries, readZipEntry } from './zipReader';

/** Keeps the archive as its chunks, so that a repeated chunk takes its memory only once. */
function createZipFile(addEntries: (zip: Zip) => void) {
  const chunks: { offset: number; bytes: Uint8Array }[] = [];
  let size = 0;
  const zip = new Zip((_error, bytes) => {
    chunks.push({ offset: size, bytes });
    size += bytes.length;
  });
  addEntries(zip);
  zip.end();

  async function readBytes(start: number, length: number) {
    const end = start + length;
    const parts = chunks
      .filter(({ offset, bytes }) => offset < end && offset + bytes.length > start)
      .map(({ offset, bytes }) => bytes.subarray(Math.max(0, start - offset), end - offset));
    return new Uint8Array(Buffer.concat(parts));
  }
  return { size, readBytes };
}

function addTextEntry(zip: Zip, name: string, text: string) {
  const entry = new ZipPassThrough(name);
  zip.add(entry);
  entry.push(strToU8(text), true);
}

function addPaddingEntry(zip: Zip, name: string, sizeMib: number) {
  const chunk = new Uint8Array(1024 * 1024);
  const entry: ZipInputFile = {
    filename: name,
    size: sizeMib * chunk.length,
    crc: 0,
    compression: 0,
  };
  zip.add(entry);
  for (let count = 1; count <= sizeMib; count++) entry.ondata!(null, chunk, count === sizeMib);
}

async function readText(file: ReturnType<typeof createZipFile>, name: string) {
  const entries = await readZipEntries(file);
  return strFromU8(await readZipEntry(file, entries.get(name)!));
}

it('reads an entry that begins beyond 4 GiB', async () => {
  const file = createZipFile((zip) => {
    addPaddingEntry(zip, 'first.bin', 3000);
    addPaddingEntry(zip, 'second.bin', 3000);
    addTextEntry(zip, 'last.txt', 'Islandia');
  });

  expect(await readText(file, 'last.txt')).toBe('Islandia');
});

it('reads an archive of more than 65,535 entries', async () => {
  const file = createZipFile((zip) => {
    for (let number = 1; number <= 65_536; number++)
      addTextEntry(zip, `${number}.txt`, `${number}`);
  });

  expect(await readText(file, '65536.txt')).toBe('65536');
});
