import range from 'lodash/range';
import { forEachBatch } from './forEachBatch';

// Hermes provides btoa, but React Native's types omit it.
declare function btoa(binaryText: string): string;

// A multiple of 3, so that only the last chunk is padded, and few enough for one argument list.
const BYTES_PER_CHUNK = 6000;
const CHUNKS_PER_STEP = 50;

export async function encodeBase64(buffer: ArrayBuffer): Promise<string> {
  const bytes = new Uint8Array(buffer);
  const encodedChunks: string[] = [];
  await forEachBatch(range(0, bytes.length, BYTES_PER_CHUNK), CHUNKS_PER_STEP, offsets => {
    for (const offset of offsets) {
      const chunk = bytes.subarray(offset, offset + BYTES_PER_CHUNK);
      encodedChunks.push(btoa(String.fromCharCode(...chunk)));
    }
  });
  return encodedChunks.join('');
}
