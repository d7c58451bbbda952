import { trigger } from 'react-native-haptic-feedback';

import { triggerHaptic } from './triggerHaptic';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it.each([
  ['selection', 'selection'],
  ['impact', 'impactMedium'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
])('plays %s as %s', (kind, expectedType) => {
  triggerHaptic(kind);

  expect(trigger).toHaveBeenCalledWith(expectedType);
});
