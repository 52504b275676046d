import type { ReactElement } from 'react';
import { colors, sizes } from '../../constants/theme';
import { Icon } from './Icon';

export function RadioIndicator({ isSelected }: { isSelected: boolean }): ReactElement {
  return isSelected ? (
    <Icon name="checkmark-circle" size={sizes.iconLarge} color={colors.accent} />
  ) : (
    <Icon name="ellipse-outline" size={sizes.iconLarge} color={colors.chartBar} />
  );
}
