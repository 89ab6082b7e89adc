import { act, renderHook } from '@testing-library/react-native';
import { Refusal } from '../../../../domain/calls/refusal';
import { MINUTE, SECOND } from '../../../../domain/time';
import { answeredWithin } from '../../../api/answeredWithin';
import { call } from '../../../api/call';
import { reconnect } from '../../../api/firebase';
import { serverTime } from '../../../api/serverClock';
import type { Watcher } from '../../../api/watch';
import { reportError } from '../../../platform/crashReports';
import { useFetched } from '../useFetched';
import { useHeartbeat } from '../useHeartbeat';
import { useLive } from '../useLive';
import { useSignalSearch } from '../useSignalSearch';

jest.mock('../../../context/ConnectivityContext', () => ({ useOnline: () => true }));
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.mock('../../../platform/crashReports');
jest.mock('../../../api/call', () => ({ call: jest.fn() }));
jest.mock('../../../api/firebase', () => ({ reconnect: jest.fn(async () => undefined) }));

const pass = (time: number) => act(() => jest.advanceTimersByTimeAsync(time));
const answerAfter = (delay: number) =>
  jest
    .mocked(call)
    .mockImplementation((_name, _input, timeout = 0) =>
      answeredWithin(timeout, new Promise((resolve) => setTimeout(() => resolve(7), delay))),
    );

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

describe('a listener that fails', () => {
  const watch = jest.fn((_watcher: Watcher<string>) => () => undefined);
  const watcher = () => watch.mock.lastCall![0];

  it('keeps its value, is reported once, and listens again less and less often', async () => {
    const { result } = renderHook(() => useLive(watch));
    act(() => watcher().onValue('before'));
    for (const wait of [2, 4, 8]) {
      watch.mock.calls.splice(0, watch.mock.calls.length - 1);
      act(() => watcher().onError(new Error('Quota exceeded')));
      await pass(wait * SECOND - 1);
      expect(watch).toHaveBeenCalledTimes(1);
      await pass(1);
      expect(watch).toHaveBeenCalledTimes(2);
      expect(result.current).toMatchObject({ value: 'before', stale: true });
    }
    act(() => watcher().onValue('after'));
    expect(result.current).toMatchObject({ value: 'after', stale: false });
    expect(reportError).toHaveBeenCalledTimes(1);
  });

  it('gives up its value when the rules refuse it', () => {
    const { result } = renderHook(() => useLive(watch));
    act(() => watcher().onValue('before'));
    act(() => watcher().onError(new Refusal('common.errors.notAllowed')));
    expect(result.current.status).toBe('error');
  });
});

it.each([
  ['common.errors.offline', 'ready'],
  ['common.errors.notFound', 'error'],
] as const)('a request that meets %s ends up %s with no tap', async (reason, status) => {
  const load = jest.fn().mockRejectedValueOnce(new Refusal(reason)).mockResolvedValue('answer');
  const { result } = renderHook(() => useFetched(load));
  await pass(0);
  await pass(MINUTE);
  expect(result.current.status).toBe(status);
});

it('reconnects within seconds of the signal returning, however long it was gone', async () => {
  answerAfter(60 * MINUTE);
  const { rerender } = renderHook(useSignalSearch, { initialProps: true });
  await pass(5 * MINUTE);
  expect(reconnect).not.toHaveBeenCalled();
  answerAfter(100);
  await pass(4 * SECOND);
  expect(reconnect).toHaveBeenCalled();

  rerender(false);
  jest.mocked(call).mockClear();
  await pass(5 * MINUTE);
  expect(call).not.toHaveBeenCalled();
});

it('does not cut off a connection that is merely slow', async () => {
  answerAfter(10 * SECOND);
  const time = serverTime();
  await pass(MINUTE);
  expect(await time).toBe(7);
  expect(reconnect).not.toHaveBeenCalled();
});

test('a watched mat goes stale in a dead spot, and reconnects once out of it', async () => {
  const mat = { status: 'ready', value: 'mat', stale: false, retry: jest.fn() } as const;
  const { result } = renderHook(() => useHeartbeat(mat, true));
  answerAfter(SECOND);
  await pass(MINUTE);
  expect(result.current).toBe(mat);
  answerAfter(MINUTE);
  await pass(17 * SECOND);
  expect(result.current).toMatchObject({ value: 'mat', stale: true });
  expect(reconnect).not.toHaveBeenCalled();
  answerAfter(SECOND);
  await pass(2 * SECOND);
  expect(result.current).toBe(mat);
  expect(reconnect).toHaveBeenCalledTimes(1);
});
