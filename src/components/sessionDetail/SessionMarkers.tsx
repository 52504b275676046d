import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Marker } from '../../domain/records';
import { useFormatter } from '../../hooks/useFormatter';
import { joinParts } from '../../i18n/formats/joinParts';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';

export function SessionMarkers({ markers }: { markers: readonly Marker[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDepth, formatDistance } = useFormatter();
  if (markers.length === 0) return null;

  const describeMarker = ({ depthM, feature }: Marker): string =>
    joinParts(
      depthM !== null && t('setup.markers.depthSummary', { depth: formatDepth(depthM) }),
      feature,
    );

  return (
    <>
      <SectionHeader label={t('setup.markers.heading')} />
      <ListCard>
        {markers.map((marker) => (
          <ListRow
            key={marker.id}
            title={marker.label}
            subtitle={describeMarker(marker)}
            value={formatDistance(marker)}
          />
        ))}
      </ListCard>
    </>
  );
}
