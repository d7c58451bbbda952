import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';

import { CABLE_COLORS, DARK_COLORS } from '../../component/theme/colors';

const WIDTH = 264;
const HEIGHT = 152;
const HOOK_Y = 24;
const LOOP_INSETS = [0, 6, 12];
const COILS = [
  { x: 48, radiusX: 30, radiusY: 42, color: CABLE_COLORS.audio },
  { x: 132, radiusX: 34, radiusY: 52, color: CABLE_COLORS.video },
  { x: 216, radiusX: 28, radiusY: 35, color: CABLE_COLORS.data },
];

/** Three coiled cables that hang from a rail. */
export function CableCoilsIllustration(): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        {COILS.map(({ x, radiusX, radiusY, color }) => {
          const plugY = HOOK_Y + 2 * radiusY - 4;
          return (
            <G key={x}>
              <G fill="none" stroke={color} strokeWidth={3.5}>
                {LOOP_INSETS.map((inset) => (
                  <Ellipse
                    key={inset}
                    cx={x}
                    cy={HOOK_Y + radiusY - inset / 2}
                    rx={radiusX - inset}
                    ry={radiusY - inset / 2}
                  />
                ))}
                <Path d={`M${x + radiusX} ${HOOK_Y + radiusY}V${plugY}`} />
              </G>
              <Rect x={x + radiusX - 4} y={plugY - 2} width={8} height={14} rx={2.5} fill={color} />
              <Rect
                x={x + radiusX - 5.5}
                y={plugY + 10}
                width={11}
                height={13}
                rx={2}
                fill={DARK_COLORS.textSecondary}
              />
              <Rect
                x={x - 5}
                y={8}
                width={10}
                height={23}
                rx={3}
                fill={DARK_COLORS.textSecondary}
              />
            </G>
          );
        })}
        <Rect
          x={1}
          y={1}
          width={WIDTH - 2}
          height={13}
          rx={5}
          fill={DARK_COLORS.raised}
          stroke={DARK_COLORS.border}
        />
      </Svg>
    </View>
  );
}
