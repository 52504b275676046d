import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { colors, sizes } from '../../constants/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Hidden from screen readers: the control or text beside an icon carries the label. */
export function Icon({
  name,
  size = sizes.icon,
  color = colors.textPrimary,
}: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
