import { Linking } from 'react-native';
import { NativeLinkOpener } from '../../src/adapters/NativeLinkOpener';

const DIRECTIONS_URL = 'https://maps.example/?destination=59.2,18';

test('passes the URL to the system', async () => {
  const openSpy = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);

  await new NativeLinkOpener().openUrl(DIRECTIONS_URL);

  expect(openSpy).toHaveBeenCalledWith(DIRECTIONS_URL);
});

test('rejects when no app handles the URL', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('Could not open URL'));

  await expect(new NativeLinkOpener().openUrl(DIRECTIONS_URL)).rejects.toThrow('Could not open URL');
});

test("opens the app's system settings", async () => {
  const settingsSpy = jest.spyOn(Linking, 'openSettings').mockResolvedValueOnce();

  await new NativeLinkOpener().openSystemSettings();

  expect(settingsSpy).toHaveBeenCalledTimes(1);
});
