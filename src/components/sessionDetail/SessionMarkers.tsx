import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Marker } from '../../domain/records';
import { useFormatter } from '../../hooks/common/useFormatter';
import { formatMarkerDetails } from '../../i18n/formats/setupFormats';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';

export function SessionMarkers({ markers }: { markers: readonly Marker[] }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (markers.length === 0) return null;

  return (
    <>
      <SectionHeader label={t('setup.markers.heading')} />
      <ListCard>
        {markers.map((marker) => (
          <ListRow
            key={marker.id}
            title={marker.label}
            subtitle={formatMarkerDetails(marker, formatter)}
            value={formatter.formatDistance(marker)}
          />
        ))}
      </ListCard>
    </>
  );
}
