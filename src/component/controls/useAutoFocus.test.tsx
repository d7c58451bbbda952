import { renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TRANSITION_DURATION_MS } from '../theme/tokens';
import { useAutoFocus } from './useAutoFocus';

async function mountInput(platform, isEnabled = true) {
  Platform.OS = platform;
  const { result } = await renderHook(() => useAutoFocus(isEnabled));
  const focus = jest.fn();
  result.current.ref.current = { focus };
  jest.advanceTimersByTime(TRANSITION_DURATION_MS);
  return { autoFocus: result.current.autoFocus, focusCount: focus.mock.calls.length };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('leaves the focus to the native input on iOS', async () => {
  expect(await mountInput('ios')).toEqual({ autoFocus: true, focusCount: 0 });
});

it("focuses the input after a sheet's transition on Android", async () => {
  expect(await mountInput('android')).toEqual({ autoFocus: false, focusCount: 1 });
});

it('does not focus the input when disabled', async () => {
  expect(await mountInput('android', false)).toEqual({ autoFocus: false, focusCount: 0 });
});
