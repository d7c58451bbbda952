import { type ReactElement, useId } from 'react';
import { Defs, LinearGradient, Path, type PathProps, Stop } from 'react-native-svg';

interface GradientPathProps extends Omit<PathProps, 'fill'> {
  colors: readonly [topColor: string, bottomColor: string];
}

export function GradientPath({
  colors: [topColor, bottomColor],
  ...pathProps
}: GradientPathProps): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={topColor} />
          <Stop offset="1" stopColor={bottomColor} />
        </LinearGradient>
      </Defs>
      <Path {...pathProps} fill={`url(#${gradientId})`} />
    </>
  );
}
