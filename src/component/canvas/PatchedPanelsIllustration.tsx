import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { CABLE_COLORS, DARK_COLORS } from '../theme/colors';

const WIDTH = 264;
const PANEL_HEIGHT = 40;
const UPPER_Y = 22;
const LOWER_Y = 130;
const SOCKET_XS = [42, 72, 102, 132, 162, 192, 222];
const CABLES = [
  { fromX: 42, toX: 102, color: CABLE_COLORS.video },
  { fromX: 72, toX: 132, color: CABLE_COLORS.video },
  { fromX: 132, toX: 42, color: CABLE_COLORS.sync },
  { fromX: 222, toX: 192, color: CABLE_COLORS.audio },
];

/** Two rack panels with cables between them. */
export function PatchedPanelsIllustration(): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={UPPER_Y + LOWER_Y}>
        {[UPPER_Y, LOWER_Y].map((y) => (
          <G key={y}>
            <Rect
              x={1}
              y={y - PANEL_HEIGHT / 2}
              width={WIDTH - 2}
              height={PANEL_HEIGHT}
              rx={5}
              fill={DARK_COLORS.raised}
              stroke={DARK_COLORS.border}
            />
            <Path
              d={`M10 ${y - 11}h5m-5 22h5M${WIDTH - 15} ${y - 11}h5m-5 22h5`}
              stroke={DARK_COLORS.canvas}
              strokeWidth={5}
              strokeLinecap="round"
            />
            {SOCKET_XS.map((x) => (
              <G key={x}>
                <Circle
                  cx={x}
                  cy={y}
                  r={8}
                  fill={DARK_COLORS.canvas}
                  stroke={DARK_COLORS.textSecondary}
                  strokeWidth={2.5}
                />
                <Circle
                  cx={x}
                  cy={y}
                  r={2.8}
                  fill="none"
                  stroke={DARK_COLORS.text}
                  strokeWidth={2.4}
                />
              </G>
            ))}
          </G>
        ))}
        {CABLES.map(({ fromX, toX, color }) => (
          <G key={fromX} fill={DARK_COLORS.canvas} stroke={color} strokeWidth={3.5}>
            <Circle cx={fromX} cy={UPPER_Y} r={8} />
            <Circle cx={toX} cy={LOWER_Y} r={8} />
            <Path
              d={`M${fromX} ${UPPER_Y}C${fromX} 90 ${toX} 62 ${toX} ${LOWER_Y}`}
              fill="none"
              strokeLinecap="round"
            />
          </G>
        ))}
      </Svg>
    </View>
  );
}
