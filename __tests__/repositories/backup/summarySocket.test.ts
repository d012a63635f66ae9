import { subscribeToSummary } from '../../../src/repositories/backup/summarySocket';

const SUMMARY = { savedAt: null, cursor: '1', metricCount: 2, entryCount: 3 };
let sockets, listener, unsubscribe;

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  listener = { onSummary: jest.fn(), onUnauthorized: jest.fn() };
  const openSocket = () => {
    sockets.push({ send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  };
  unsubscribe = subscribeToSummary(openSocket, { token: 'secret' }, listener);
});

afterEach(() => {
  jest.useRealTimers();
});

it('sends the token as the first message', () => {
  sockets[0].onopen();

  expect(sockets[0].send.mock.calls).toEqual([['{"token":"secret"}']]);
});

it('reports a summary and ignores malformed messages', () => {
  ['{', '{"cursor":1}', JSON.stringify(SUMMARY)].forEach(data => sockets[0].onmessage({ data }));

  expect(listener.onSummary.mock.calls).toEqual([[SUMMARY]]);
});

it('reconnects after a lost connection', () => {
  sockets[0].onclose({ code: 1006 });
  jest.runAllTimers();

  expect(sockets).toHaveLength(2);
});

it('reports a rejected token instead of reconnecting', () => {
  sockets[0].onclose({ code: 4401 });
  jest.runAllTimers();

  expect(listener.onUnauthorized).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

it('closes the socket when the caller unsubscribes', () => {
  unsubscribe();

  expect(sockets[0].close).toHaveBeenCalled();
});

it('cancels a pending reconnection when the caller unsubscribes', () => {
  sockets[0].onclose({ code: 1006 });
  unsubscribe();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
