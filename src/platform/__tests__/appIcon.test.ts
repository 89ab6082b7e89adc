import { changeIcon } from 'react-native-change-icon';
import { setAppIcon } from '../appIcon';

test('leaves alone the icon in use, which the library would refuse', async () => {
  await setAppIcon('classic');
  expect(changeIcon).not.toHaveBeenCalled();
});

test('asks for the other by its native name, and passes a refusal on', async () => {
  jest.mocked(changeIcon).mockRejectedValueOnce(new Error('Refused'));
  await expect(setAppIcon('seasonal')).rejects.toThrow('Refused');
  expect(changeIcon).toHaveBeenCalledWith('Seasonal');
});
