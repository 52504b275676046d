import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MarkerPlan } from '../../domain/records';
import { useFormatter } from '../../hooks/common/useFormatter';
import { formatMarkerDetails } from '../../i18n/formats/setupFormats';
import { Badge } from '../common/Badge';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { sortMarkers } from './distanceChartLayout';

interface DraftMarkerListProps {
  markers: readonly MarkerPlan[];
  onEdit: (markerId: string) => void;
}

export function DraftMarkerList({ markers, onEdit }: DraftMarkerListProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();

  return (
    <>
      <SectionHeader label={t('setup.markers.heading')} />
      <ListCard>
        {sortMarkers(markers).map((marker, markerIndex) => (
          <ListRow
            key={marker.id}
            leading={<Badge tone="accent" label={formatter.formatNumber(markerIndex + 1)} />}
            title={marker.label}
            subtitle={formatMarkerDetails(marker, formatter)}
            value={formatter.formatDistance(marker)}
            hasChevron
            onPress={() => onEdit(marker.id)}
          />
        ))}
      </ListCard>
    </>
  );
}
