import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { colors } from '../../constants/theme';

/** Forwards every prop, because a ScrollView on Android passes itself in as `children`. */
export function AppRefreshControl(props: RefreshControlProps): ReactElement {
  return (
    <RefreshControl
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
      {...props}
    />
  );
}
