import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useController, useForm, useWatch, type Control } from 'react-hook-form';
import { writeCatchDraft } from '../../db/catches/catchDrafts';
import type { CatchFormValues, CatchInput } from '../../domain/catches/catchForm';
import { createCatch, updateCatch } from '../../lib/catches/catchChanges';
import type { CatchFormSource } from '../../lib/catches/catchFormSource';
import { getDefaultTime, getInitialValues } from '../../lib/catches/catchFormValues';
import { createCatchSchema } from '../../lib/catches/catchSchema';
import { useAccountContext } from '../account/useAccount';
import { useFormatter } from '../common/useFormatter';
import { useLogMutation } from '../log/useLogMutation';
import { usePhotoImport, type PhotoImport } from '../photos/usePhotoImport';
import { useCatchDraftStorage } from './useCatchDraftStorage';

export type CatchFormControl = Control<CatchFormValues, unknown, CatchInput>;

type SubmitAction = 'save' | 'saveAndRecast';

interface Submission {
  input: CatchInput;
  action: SubmitAction;
}

interface CatchFormState {
  control: CatchFormControl;
  values: CatchFormValues;
  photoImport: PhotoImport;
  /** The action that is being saved, until the form has closed. */
  pendingAction: SubmitAction | null;
  selectRod: (rodId: string) => void;
  submitForm: (action: SubmitAction) => void;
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

  const saveMutation = useLogMutation((context, { input, action }: Submission) =>
    target.type === 'catch'
      ? updateCatch(context, { catchId, initialInput: schema.parse(initialValues), input })
      : createCatch(context, {
          catchId,
          targetId: target.id,
          input,
          shouldRecast: action === 'saveAndRecast',
        }),
  );

  const isPickerOpen = photoImport.isImporting;
  const draft = useMemo(
    () => ({ target, initialValues, values, isPickerOpen }),
    [target, initialValues, values, isPickerOpen],
  );
  const hasInput = restoredDraft !== null || formState.isDirty || isPickerOpen;
  const disableDiscardGuard = useCatchDraftStorage(draft, hasInput && !saveMutation.isSuccess);

  function saveCatch(submission: Submission): void {
    saveMutation.mutate(submission, {
      onSuccess: () => {
        disableDiscardGuard();
        onSaved(submission.input);
      },
    });
  }

  function submitForm(action: SubmitAction): void {
    void handleSubmit(
      (input) => saveCatch({ input, action }),
      () => services.playHaptic('warning'),
    )();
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
    pendingAction:
      saveMutation.isPending || saveMutation.isSuccess ? saveMutation.variables.action : null,
    selectRod,
    submitForm,
  };
}
