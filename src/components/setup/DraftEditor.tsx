import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_MARKER_COUNT } from '../../domain/limits';
import type { SessionDraft } from '../../domain/setup/sessionDraft';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useServices } from '../../services/ServicesContext';
import { Card } from '../common/Card';
import { SectionHeader } from '../common/SectionHeader';
import { DistanceChart } from './DistanceChart';
import { DraftMarkerList } from './DraftMarkerList';
import { DraftRodList } from './DraftRodList';
import { MarkerEditorSheet } from './MarkerEditorSheet';

/** The distance chart, rods and markers of the draft. Every change is stored at once. */
export function DraftEditor({ draft }: { draft: SessionDraft }): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { unitDistance } = useFormatter();
  const [editedMarkerId, setEditedMarkerId] = useState<string | null>(null);

  return (
    <>
      <Card>
        <SectionHeader
          label={t(`setup.chart.heading.${unitDistance}`)}
          action={{
            label: t('setup.markers.add'),
            isDisabled: draft.markers.length >= MAX_MARKER_COUNT,
            onPress: () => setEditedMarkerId(createId()),
          }}
        />
        <DistanceChart plan={draft} />
      </Card>
      <DraftRodList draft={draft} />
      {draft.markers.length > 0 && (
        <DraftMarkerList markers={draft.markers} onEdit={setEditedMarkerId} />
      )}
      {editedMarkerId !== null && (
        <MarkerEditorSheet
          markerId={editedMarkerId}
          markers={draft.markers}
          onClose={() => setEditedMarkerId(null)}
        />
      )}
    </>
  );
}
