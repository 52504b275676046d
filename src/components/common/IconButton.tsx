import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../constants/theme';
import { AppPressable } from './AppPressable';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'outline';
  color?: string;
  /** The diameter of the button. */
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  size = sizes.touchTarget,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const isOutlined = variant === 'outline';

  return (
    <AppPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isOutlined && styles.outline, { width: size, height: size }]}
    >
      <Icon name={icon} size={isOutlined ? sizes.icon : sizes.iconLarge} color={color} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  outline: {
    backgroundColor: colors.card,
    borderWidth: sizes.border,
    borderColor: colors.fieldBorder,
  },
});
