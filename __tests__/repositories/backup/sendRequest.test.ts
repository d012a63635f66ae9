import axios, { CanceledError } from 'axios';
import { sendRequest } from '../../../src/repositories/backup/sendRequest';

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

/** Resolves to the body or the error code of a request that has events at the given seconds. */
async function simulateRequest({ uploadsAt = [], downloadsAt = [], respondsAt }, options) {
  const scheduleCallback = (seconds, callback) => setTimeout(callback, seconds * 1000);
  const adapter = config =>
    new Promise((resolve, reject) => {
      config.signal.addEventListener('abort', () => reject(new CanceledError()));
      uploadsAt.forEach(seconds =>
        scheduleCallback(seconds, () => config.onUploadProgress({ progress: 0.5 })),
      );
      downloadsAt.forEach(seconds =>
        scheduleCallback(seconds, () => config.onDownloadProgress({})),
      );
      scheduleCallback(respondsAt, () => resolve({ status: 200, data: 'body' }));
    });
  const result = sendRequest(axios.create({ adapter }), { url: '/data' }, options).catch(
    error => error.code,
  );
  await jest.runAllTimersAsync();
  return result;
}

it('accepts a response within 15 s', async () => {
  expect(await simulateRequest({ respondsAt: 14.9 })).toBe('body');
});

it('times out after 15 s without a response', async () => {
  expect(await simulateRequest({ respondsAt: 15.1 })).toBe('timeout');
});

it('does not time out while a slow transfer makes progress', async () => {
  expect(
    await simulateRequest({ uploadsAt: [14, 28], downloadsAt: [42, 56], respondsAt: 70 }),
  ).toBe('body');
});

it('times out 15 s after a transfer stalls', async () => {
  expect(await simulateRequest({ uploadsAt: [10], respondsAt: 25.1 })).toBe('timeout');
});

it('reports progress', async () => {
  const onProgress = jest.fn();
  await simulateRequest({ uploadsAt: [1], respondsAt: 2 }, { onProgress });

  expect(onProgress.mock.calls).toEqual([[{ direction: 'upload', fraction: 0.5 }]]);
});

it('distinguishes a cancellation from a timeout', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 1000);

  expect(await simulateRequest({ respondsAt: 2 }, { signal: controller.signal })).toBe('cancelled');
});
