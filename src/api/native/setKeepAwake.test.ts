import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

import { setKeepAwake } from './setKeepAwake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

it('keeps the screen on when enabled', () => {
  setKeepAwake(true);

  expect(activateKeepAwake).toHaveBeenCalled();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});

it('restores the screen timeout when disabled', () => {
  setKeepAwake(false);

  expect(deactivateKeepAwake).toHaveBeenCalled();
  expect(activateKeepAwake).not.toHaveBeenCalled();
});
