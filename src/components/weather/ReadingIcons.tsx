import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, sizes } from '../../constants/theme';
import { Icon, type IconName } from '../common/Icon';

export function ReadingIcon({ name }: { name: IconName }): ReactElement {
  return <Icon name={name} size={sizes.iconSmall} color={colors.textMuted} />;
}

/** Points downwind, with north at the top. */
export function WindArrow({ windDirDeg }: { windDirDeg: number | null }): ReactElement {
  if (windDirDeg === null) return <ReadingIcon name="flag-outline" />;

  return (
    <View style={{ transform: [{ rotate: `${windDirDeg}deg` }] }}>
      <ReadingIcon name="arrow-down" />
    </View>
  );
}
