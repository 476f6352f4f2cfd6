import { open } from 'node:fs/promises';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';

const GZIP_MARK = 0x1f8b;
const CHUNK_BYTES = 64 * 1024;
const LONGEST_LINE = 16_000_000;
const LINE_BREAK = /\r\n?|\n/;

/** The lines of a UTF-8 file, gzipped or not, a few at a time, with the share of the file read so far. */
export async function* readLines(path: string) {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    const { buffer } = await file.read(Buffer.alloc(2), 0, 2, 0);
    const raw = file.createReadStream({ start: 0, highWaterMark: CHUNK_BYTES });
    // A fault in either stream reaches the loop below, so the callback has nothing to do.
    const bytes: Readable =
      buffer.readUInt16BE() === GZIP_MARK
        ? pipeline(raw, createGunzip({ chunkSize: CHUNK_BYTES }), () => {})
        : raw;

    let unfinished = '';
    for await (const text of bytes.setEncoding('utf8')) {
      const lines = (text as string).split(LINE_BREAK);
      lines[0] = unfinished + lines[0];
      unfinished = lines.pop() ?? '';
      if (unfinished.length > LONGEST_LINE) {
        throw new Error(`a line is longer than ${LONGEST_LINE} characters`);
      }
      yield { lines, share: raw.bytesRead / size };
    }
    yield { lines: [unfinished], share: 1 };
  } finally {
    await file.close();
  }
}
