import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../constants/theme';
import { ACTIVITY_FACTORS } from '../../domain/forecast/activityScore';
import { useWeatherFormats } from '../../hooks/weather/useWeatherFormats';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { BottomSheet } from '../common/BottomSheet';
import { ListRow } from '../common/ListRow';

export function ScoringSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatPoints } = useWeatherFormats();

  return (
    <BottomSheet title={t('forecast.scoring.title')} onClose={onClose}>
      <AppText color={colors.textSecondary}>{t('forecast.scoring.introduction')}</AppText>
      <View>
        {ACTIVITY_FACTORS.map(({ type, points }) => (
          <ListRow
            key={type}
            title={t(`forecast.factor.${type}`)}
            subtitle={t(`forecast.scoring.condition.${type}`)}
            trailing={<Badge label={formatPoints(points)} tone={points > 0 ? 'good' : 'error'} />}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
