import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { colors, sizes } from '../../constants/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

/** An action that a header, a notice or an empty state renders as a button. */
export interface LabelledAction {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  'aria-label'?: string;
}

interface TextButtonProps extends LabelledAction {
  color?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  isDisabled = false,
  'aria-label': ariaLabel = label,
  color = colors.accent,
  style,
}: TextButtonProps): ReactElement {
  return (
    <AppPressable
      aria-label={ariaLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <AppText variant="control" color={color} align="center">
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
