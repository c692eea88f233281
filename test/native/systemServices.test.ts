import { Linking, Share } from 'react-native';

import { clock, sharing, systemSettings } from '@/native/systemServices';

it('reads the system time', () => {
  jest.spyOn(Date, 'now').mockReturnValueOnce(1_717_000_000_000);

  expect(clock.getNowMs()).toBe(1_717_000_000_000);
});

it('shares text as the message, which both platforms accept', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await sharing.shareText('M6.2 Istanbul');

  expect(share).toHaveBeenCalledWith({ message: 'M6.2 Istanbul' });
});

it("opens the app's page in the system settings", async () => {
  await systemSettings.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
