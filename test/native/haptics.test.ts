import { trigger } from 'react-native-haptic-feedback';

import { haptics } from '@/native/haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it.each([
  ['tick', 'impactLight'],
  ['impact', 'impactHeavy'],
  ['success', 'notificationSuccess'],
])('plays %s as %s', (effect, expectedType) => {
  haptics.playEffect(effect);

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
