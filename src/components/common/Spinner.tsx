import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '../../constants/theme';

/** `label` is read by screen readers, and defaults to "Loading". */
export function Spinner({ label }: { label?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={label ?? t('common.loading')}>
      <ActivityIndicator aria-hidden color={colors.accent} />
    </View>
  );
}
