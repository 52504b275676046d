import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';

/** An image has a fixed size, so its text ignores the system text size and is one line by default. */
export function CardText({ style, ...textProps }: ComponentProps<typeof AppText>): ReactElement {
  return (
    <AppText
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.text, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // Text with a line limit is clipped to its box, so the box extends below the descenders.
  text: { paddingBottom: spacing.xs, marginBottom: -spacing.xs },
});
