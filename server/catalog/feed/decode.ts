import { isAscii } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

import { detect } from 'chardet';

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

/** A file's text, piece by piece, gzipped or not. `onRead` hears how many stored bytes are done. */
export async function* readText(
  file: string,
  encoding: string | undefined,
  onRead?: (bytes: number) => void,
): AsyncGenerator<string> {
  const decoder = new TextDecoder(encoding ?? detect(await tellingSample(file)) ?? undefined);
  for await (const chunk of readBytes(file, onRead)) yield decoder.decode(chunk, { stream: true });
  yield decoder.decode();
}
