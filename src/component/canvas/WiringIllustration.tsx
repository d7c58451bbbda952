import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../theme/theme';

const SOCKET_COLUMNS = [44, 72, 100, 128, 176, 204];
const TOP_ROW = 26;
const BOTTOM_ROW = 134;

/** Two outlined panels, with one cable plugged in and one on its way. */
export function WiringIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={248} height={160} fill="none">
        {[TOP_ROW, BOTTOM_ROW].map((y) => (
          <G key={y} stroke={colors.textSecondary} strokeWidth={1.5}>
            <Rect
              x={1}
              y={y - 22}
              width={246}
              height={44}
              rx={6}
              fill={colors.surface}
              strokeOpacity={0.5}
            />
            {SOCKET_COLUMNS.map((x) => (
              <Circle key={x} cx={x} cy={y} r={8} fill={colors.canvas} />
            ))}
          </G>
        ))}
        <G strokeWidth={3} strokeLinecap="round">
          <G stroke={colors.video}>
            <Path d={`M128 ${TOP_ROW}C128 84 44 76 44 ${BOTTOM_ROW}`} />
            <Circle cx={128} cy={TOP_ROW} r={8} />
            <Circle cx={44} cy={BOTTOM_ROW} r={8} />
          </G>
          <G stroke={colors.audio}>
            <Path d={`M204 ${TOP_ROW}C204 84 176 76 176 ${BOTTOM_ROW}`} strokeDasharray="1 7" />
            <Circle cx={204} cy={TOP_ROW} r={8} />
            <Circle cx={176} cy={BOTTOM_ROW} r={13} strokeWidth={10} strokeOpacity={0.3} />
          </G>
        </G>
      </Svg>
    </View>
  );
}
