import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, sizes } from '../../constants/theme';

interface RodDotProps {
  color: string;
  size?: number;
}

/** Render it beside the rod's name: colour alone does not identify a rod for every reader. */
export function RodDot({ color, size = sizes.rodDot }: RodDotProps): ReactElement {
  return (
    <View style={{ width: size, height: size, borderRadius: radii.pill, backgroundColor: color }} />
  );
}
