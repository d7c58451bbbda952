import { useEffect, useEffectEvent } from 'react';
import type { ViewStyle } from 'react-native';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { EXIT_DURATION_MS, TRANSITION_DURATION_MS } from '../theme/tokens';

/** Fades a sheet in on mount and out while `isClosing`. With reduced motion, both are immediate. */
export function useSheetFade(
  isClosing: boolean,
  onFadedOut: () => void,
): ReturnType<typeof useAnimatedStyle<ViewStyle>> {
  const opacity = useSharedValue(0);
  const handleFadedOut = useEffectEvent(onFadedOut);

  useEffect(() => {
    if (!isClosing) {
      opacity.set(withTiming(1, { duration: TRANSITION_DURATION_MS }));
      return;
    }
    const reportFadedOut = (): void => handleFadedOut();
    opacity.set(
      withTiming(0, { duration: EXIT_DURATION_MS }, (isFinished) => {
        'worklet';
        if (isFinished) scheduleOnRN(reportFadedOut);
      }),
    );
  }, [isClosing, opacity]);

  return useAnimatedStyle<ViewStyle>(() => ({ opacity: opacity.get() }));
}
