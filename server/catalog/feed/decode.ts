import { isAscii } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

import { analyse } from 'chardet';
import iconv from 'iconv-lite';

const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);
const CHUNK_BYTES = 128 * 1024;

async function* readBytes(file: string, onRead?: (bytes: number) => void): AsyncGenerator<Buffer> {
  const signature = await buffer(createReadStream(file, { end: 1 }));
  const stored = createReadStream(file, { highWaterMark: CHUNK_BYTES });
  // A failure reaches the loop below, since the pipeline destroys its last stream with it.
  const bytes = signature.equals(GZIP_SIGNATURE)
    ? pipeline(stored, createGunzip({ chunkSize: CHUNK_BYTES }), () => undefined)
    : stored;
  for await (const chunk of bytes) {
    onRead?.(stored.bytesRead);
    yield chunk as Buffer;
  }
}

/** Plain ASCII says nothing of an encoding, and a feed's first accent may come very late. */
async function tellingSample(file: string): Promise<Buffer> {
  let sample: Buffer = Buffer.alloc(0);
  for await (sample of readBytes(file)) if (!isAscii(sample) || sample.includes(0)) break;
  return sample;
}

/** Of the older encodings, which chardet cannot tell apart on little text, our countries use one. */
async function encodingOf(file: string): Promise<string> {
  const matches = analyse(await tellingSample(file));
  return matches.find(({ name }) => name.startsWith('UTF'))?.name ?? 'windows-1252';
}

/** A file's text, piece by piece, gzipped or not. `onRead` hears how many stored bytes are done. */
export async function* readText(
  file: string,
  encoding: string | undefined,
  onRead?: (bytes: number) => void,
): AsyncGenerator<string> {
  const decoder = iconv.getDecoder(encoding ?? (await encodingOf(file)));
  for await (const chunk of readBytes(file, onRead)) yield decoder.write(chunk);
  yield decoder.end() ?? '';
}
