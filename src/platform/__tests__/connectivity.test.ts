import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { watchConnectivity } from '../connectivity';

test('probes no host, takes unknown as online, and reports only changes', () => {
  const heard: boolean[] = [];
  watchConnectivity((online) => heard.push(online));
  const [report] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  for (const isConnected of [null, true, false, false, true]) {
    report({ isConnected, isInternetReachable: false } as NetInfoState);
  }
  expect(heard).toEqual([true, false, true]);
  expect(jest.mocked(NetInfo.configure).mock.lastCall![0].reachabilityShouldRun!()).toBe(false);
});
