import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiscardConfirmation } from '../../hooks/common/useDiscardGuard';
import { useLogMutation } from '../../hooks/log/useLogMutation';
import { addSector } from '../../lib/spots/spotChanges';
import { createSectorSchema } from '../../lib/spots/spotSchema';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';

interface AddSectorSheetProps {
  spotId: string;
  /** Receives the stored spelling, which differs if the spot already had this sector. */
  onAdded: (sector: string) => void;
  onClose: () => void;
}

export function AddSectorSheet({ spotId, onAdded, onClose }: AddSectorSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(createSectorSchema(t)),
    defaultValues: { name: '' },
  });
  const confirmDiscard = useDiscardConfirmation(form.formState.isDirty);
  const addMutation = useLogMutation(addSector);

  function selectSector(sector: string): void {
    onClose();
    onAdded(sector);
  }

  const submitForm = form.handleSubmit(({ name }) =>
    addMutation.mutate({ spotId, name }, { onSuccess: selectSector }),
  );

  return (
    <BottomSheet
      title={t('setup.newSession.addSector')}
      onClose={() => confirmDiscard(onClose)}
      footer={
        <Button
          label={t('common.save')}
          isBusy={addMutation.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('setup.newSession.sectorName')}
        placeholder={t('setup.newSession.sectorPlaceholder')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
    </BottomSheet>
  );
}
