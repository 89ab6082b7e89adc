import { Linking } from 'react-native';
import { openOutside } from '../openOutside';

test('a device with no dialler is an answer, not an error', async () => {
  const openURL = jest.spyOn(Linking, 'openURL');
  openURL.mockResolvedValueOnce(undefined).mockRejectedValueOnce(new Error('No Activity found'));
  expect(await openOutside('tel:+17075550101')).toBe(true);
  expect(await openOutside('tel:+17075550101')).toBe(false);
  expect(openURL).toHaveBeenLastCalledWith('tel:+17075550101');
});
