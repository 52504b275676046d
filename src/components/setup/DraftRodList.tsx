import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_ROD_COUNT } from '../../domain/limits';
import type { RodPlan } from '../../domain/records';
import { appendRod, removeRod, replaceRod } from '../../domain/setup/draftChanges';
import type { SessionDraft } from '../../domain/setup/sessionDraft';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useChangeDraft, type DraftChange } from '../../hooks/setup/useDraftMutations';
import { useRodDefaults } from '../../hooks/setup/useRodDefaults';
import { useSetupSuggestion } from '../../hooks/setup/useSetupQueries';
import { formatEvidence } from '../../i18n/formats/setupFormats';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { RodDot } from '../common/RodDot';
import { SectionHeader } from '../common/SectionHeader';
import { RodEditorSheet } from './RodEditorSheet';

export function DraftRodList({ draft }: { draft: SessionDraft }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const rodDefaults = useRodDefaults(draft.fishingType);
  const changeMutation = useChangeDraft();
  const { data: suggestion } = useSetupSuggestion(draft.spotId);
  const [editedSlotIndex, setEditedSlotIndex] = useState<number | null>(null);
  const appliedSlots = (draft.rodsBeforeSuggestion && suggestion?.slots) ?? [];

  function getFootnote(rod: RodPlan, slotIndex: number): string | undefined {
    const appliedSlot = appliedSlots.at(slotIndex);
    if (appliedSlot) return formatEvidence(appliedSlot, formatter);
    if (rod.rig === '' && rod.hookBait === '') return t('setup.rods.tackleHint');
    return draft.markers.find(({ id }) => id === rod.markerId)?.label;
  }

  return (
    <>
      <SectionHeader
        label={t('setup.rods.heading', { rodCount: draft.rods.length, maxRodCount: MAX_ROD_COUNT })}
        action={{
          label: t('setup.rods.add'),
          isDisabled: draft.rods.length >= MAX_ROD_COUNT,
          onPress: () => changeMutation.mutate((stored) => appendRod(stored, rodDefaults)),
        }}
      />
      <ListCard>
        {draft.rods.map((rod, slotIndex) => (
          <ListRow
            key={rod.colour}
            leading={<RodDot color={rod.colour} />}
            title={rod.name}
            subtitle={formatter.formatSetup(rod)}
            footnote={getFootnote(rod, slotIndex)}
            value={t('formats.minutes', { minutes: rod.timerMinutes })}
            hasChevron
            onPress={() => setEditedSlotIndex(slotIndex)}
          />
        ))}
      </ListCard>
      {editedSlotIndex !== null && (
        <DraftRodEditor
          draft={draft}
          slotIndex={editedSlotIndex}
          onClose={() => setEditedSlotIndex(null)}
        />
      )}
    </>
  );
}

interface DraftRodEditorProps {
  draft: SessionDraft;
  slotIndex: number;
  onClose: () => void;
}

function DraftRodEditor({ draft, slotIndex, onClose }: DraftRodEditorProps): ReactElement | null {
  const { t } = useTranslation();
  const changeMutation = useChangeDraft();
  const rod = draft.rods.at(slotIndex);
  if (rod === undefined) return null;

  const otherRods = draft.rods.filter((otherRod) => otherRod !== rod);
  const saveChange = (change: DraftChange): void =>
    changeMutation.mutate(change, { onSuccess: onClose });

  return (
    <RodEditorSheet
      title={t('setup.rodEditor.title')}
      rod={rod}
      otherRods={otherRods}
      markers={draft.markers}
      actions={[
        {
          label: t('common.save'),
          isBusy: changeMutation.isPending,
          onSubmit: (plan) => saveChange((stored) => replaceRod(stored, slotIndex, plan)),
        },
      ]}
      onClose={onClose}
      onRemove={
        otherRods.length > 0
          ? () => saveChange((stored) => removeRod(stored, slotIndex))
          : undefined
      }
    />
  );
}
