import type { ReactElement } from 'react';
import { colors } from '../../constants/theme';
import type { Sky } from '../../domain/weather/weather';
import { Icon, type IconName } from '../common/Icon';

const SKY_ICONS: Record<Sky, IconName> = {
  clear: 'sunny-outline',
  clearNight: 'moon-outline',
  partlyCloudy: 'partly-sunny-outline',
  partlyCloudyNight: 'cloudy-night-outline',
  cloudy: 'cloud-outline',
  rain: 'rainy-outline',
  heavyRain: 'rainy',
  snow: 'snow-outline',
};

export const LARGE_SKY_ICON_SIZE = 32;

interface SkyIconProps {
  sky: Sky | null;
  size?: number;
  color?: string;
}

export function SkyIcon({ sky, size, color = colors.textSecondary }: SkyIconProps): ReactElement {
  return <Icon name={sky ? SKY_ICONS[sky] : 'remove-outline'} size={size} color={color} />;
}
