import type { ReactElement } from 'react';
import Svg, { G, Rect } from 'react-native-svg';
import { ROD_COLOURS } from '../../constants/rodColours';
import { colors } from '../../constants/theme';

const BOBBINS = [
  { centerX: 14, top: 31, color: ROD_COLOURS.red },
  { centerX: 32, top: 17, color: ROD_COLOURS.green },
  { centerX: 50, top: 37, color: ROD_COLOURS.blue },
];

/** Three bite-indicator bobbins hanging from a bar. */
export function BrandMark({ size = 30 }: { size?: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect x={1} y={3} width={62} height={5} rx={2.5} fill={colors.accent} />
      {BOBBINS.map(({ centerX, top, color }) => (
        <G key={color}>
          <Rect x={centerX - 1} y={6} width={2} height={top} fill={colors.accent} />
          <Rect x={centerX - 6.5} y={top} width={13} height={24} rx={6.5} fill={color} />
        </G>
      ))}
    </Svg>
  );
}
