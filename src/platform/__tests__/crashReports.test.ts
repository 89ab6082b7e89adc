import Bugsnag from '@bugsnag/react-native';
import { config } from '../config';
import { reportError, startCrashReports } from '../crashReports';

beforeAll(() => void jest.spyOn(console, 'warn').mockImplementation());

test('without a key nothing is started or sent', () => {
  startCrashReports();
  reportError(new Error('Lost'));
  expect(Bugsnag.start).not.toHaveBeenCalled();
  expect(Bugsnag.notify).not.toHaveBeenCalled();
});

test('with a key, errors are sent without logs or request addresses', () => {
  config.bugsnagKey = 'key';
  startCrashReports();
  const { onBreadcrumb } = (Bugsnag.start as jest.Mock).mock.lastCall[0];
  const kept = ['log', 'request', 'state'].filter((type) => onBreadcrumb({ type }));
  expect(kept).toEqual(['state']);

  jest.mocked(Bugsnag.isStarted).mockReturnValue(true);
  reportError('Lost');
  expect(Bugsnag.notify).toHaveBeenCalledWith(new Error('Lost'));
});
