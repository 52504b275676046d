import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SpotSummary } from '../../domain/spots/spotSummary';
import { useFormatter } from '../../hooks/common/useFormatter';
import { joinParts } from '../../i18n/formats/joinParts';
import { ListRow } from '../common/ListRow';
import { RadioRow } from '../common/RadioRow';
import { StarRating } from '../common/StarRating';

interface SpotRowProps {
  spot: SpotSummary;
  onPress: () => void;
  /** Makes the row a radio button. */
  isSelected?: boolean;
}

export function SpotRow({ spot, onPress, isSelected }: SpotRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTravelDistance } = useFormatter();
  const { name, sessionCount, metresAway, averageRating } = spot;

  const rowProps = {
    title: name,
    subtitle: joinParts(
      metresAway !== null &&
        t('spots.distanceAway', { distance: formatTravelDistance(metresAway) }),
      sessionCount > 0 ? t('common.sessionCount', { count: sessionCount }) : t('spots.notFished'),
    ),
    trailing: averageRating !== null && <StarRating rating={averageRating} />,
    onPress,
  };
  return isSelected === undefined ? (
    <ListRow {...rowProps} />
  ) : (
    <RadioRow {...rowProps} isSelected={isSelected} />
  );
}
