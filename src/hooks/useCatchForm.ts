import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useController, useForm, useWatch, type Control } from 'react-hook-form';
import { writeCatchDraft } from '../db/catchDrafts';
import type { CatchFormValues, CatchInput } from '../domain/catchForm';
import { createCatch, updateCatch } from '../lib/catches/catchChanges';
import type { CatchFormSource } from '../lib/catches/catchFormSource';
import { getDefaultTime, getInitialValues } from '../lib/catches/catchFormValues';
import { createCatchSchema } from '../lib/catches/catchSchema';
import { useAccountContext } from './useAccount';
import { useCatchDraftStorage } from './useCatchDraftStorage';
import { useFormatter } from './useFormatter';
import { useLogMutation } from './useLogMutation';
import { usePhotoImport, type PhotoImport } from './usePhotoImport';

export type CatchFormControl = Control<CatchFormValues, unknown, CatchInput>;

interface CatchFormState {
  control: CatchFormControl;
  values: CatchFormValues;
  photoImport: PhotoImport;
  isSaving: boolean;
  selectRod: (rodId: string) => void;
  submitForm: () => void;
}

/** `source` must not change while the form is open. */
export function useCatchForm(
  source: CatchFormSource,
  onSaved: (input: CatchInput) => void,
): CatchFormState {
  const { target, catchId, draft: restoredDraft } = source;
  const { database, services } = useAccountContext();
  const formatter = useFormatter();
  const schema = useMemo(() => createCatchSchema(formatter), [formatter]);
  const [initialValues] = useState(
    () => restoredDraft?.initialValues ?? getInitialValues(source, formatter),
  );
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues: restoredDraft?.values ?? initialValues,
  });
  const values = useWatch({ control, compute: (formValues: CatchFormValues) => formValues });

  const { field: photoField } = useController({ control, name: 'photoIds' });
  const photoImport = usePhotoImport({
    photoIds: photoField.value,
    onChange: photoField.onChange,
    onBeforePicker: () =>
      writeCatchDraft(database, { target, initialValues, values, isPickerOpen: true }),
    shouldRecoverPhotos: restoredDraft?.isPickerOpen ?? false,
  });

  const saveMutation = useLogMutation((context, input: CatchInput) =>
    target.type === 'catch'
      ? updateCatch(context, { catchId, initialInput: schema.parse(initialValues), input })
      : createCatch(context, { catchId, targetId: target.id, input }),
  );

  const isPickerOpen = photoImport.isImporting;
  const draft = useMemo(
    () => ({ target, initialValues, values, isPickerOpen }),
    [target, initialValues, values, isPickerOpen],
  );
  const hasInput = restoredDraft !== null || formState.isDirty || isPickerOpen;
  const disableDiscardGuard = useCatchDraftStorage(draft, hasInput && !saveMutation.isSuccess);

  function saveCatch(input: CatchInput): void {
    saveMutation.mutate(input, {
      onSuccess: () => {
        disableDiscardGuard();
        onSaved(input);
      },
    });
  }

  /** A time that the angler has not changed follows the rod, because each rod has its own bite. */
  function selectRod(rodId: string): void {
    const { at, biteId } = values.time;
    if (biteId !== null || at === getDefaultTime(source, values.rodId).at) {
      setValue('time', getDefaultTime(source, rodId), { shouldDirty: true });
    }
    setValue('rodId', rodId, { shouldDirty: true });
  }

  return {
    control,
    values,
    photoImport,
    isSaving: saveMutation.isPending || saveMutation.isSuccess,
    selectRod,
    submitForm: () => void handleSubmit(saveCatch, () => services.playHaptic('warning'))(),
  };
}
