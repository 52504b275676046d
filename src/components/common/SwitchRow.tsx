import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { colors } from '../../constants/theme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

const TRACK_COLORS = { false: colors.fieldBorder, true: colors.accent };

export function SwitchRow({
  value,
  onChange,
  isDisabled = false,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // The native Switch ignores aria-label.
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={TRACK_COLORS}
          thumbColor={colors.textPrimary}
          ios_backgroundColor={TRACK_COLORS.false}
        />
      }
    />
  );
}
