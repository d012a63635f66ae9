import { Buffer } from 'node:buffer';
import { encodeBase64 } from '../../src/utils/encodeBase64';

it.each([0, 1, 6000, 6001, 700001])('encodes %i bytes as Node does', async byteCount => {
  const bytes = Uint8Array.from({ length: byteCount }, (_, index) => index % 256);

  expect(await encodeBase64(bytes.buffer)).toBe(Buffer.from(bytes).toString('base64'));
});
