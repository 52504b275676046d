import { useState } from 'react';
import { hasEditedFields, pickEditedFields } from '../../domain/editedFields';
import type { Bite, Session } from '../../domain/records';
import { addBite, updateBite, type BiteInput } from '../../lib/catches/biteChanges';
import { useServices } from '../../services/ServicesContext';
import { useLogMutation } from '../log/useLogMutation';

interface BiteFormOptions {
  session: Session;
  /** The bite that is edited, or null for a new one. */
  bite: Bite | null;
  initialRodId: string;
  onSaved: () => void;
}

interface BiteForm {
  initialInput: BiteInput;
  input: BiteInput;
  isDirty: boolean;
  isSaving: boolean;
  changeInput: (changes: Partial<BiteInput>) => void;
  submitForm: () => void;
}

export function useBiteForm({ session, bite, initialRodId, onSaved }: BiteFormOptions): BiteForm {
  const { createId, getCurrentTime } = useServices();
  const [biteId] = useState(() => bite?.id ?? createId());
  const [initialInput] = useState<BiteInput>(() => ({
    rodId: initialRodId,
    at: bite?.at ?? session.endedAt ?? getCurrentTime(),
    outcome: bite ? bite.outcome : 'missed',
  }));
  const [input, setInput] = useState(initialInput);

  const saveMutation = useLogMutation((context) =>
    bite
      ? updateBite(context, { biteId, changes: pickEditedFields(initialInput, input) })
      : addBite(context, { biteId, input }),
  );

  return {
    initialInput,
    input,
    isDirty: hasEditedFields(initialInput, input),
    isSaving: saveMutation.isPending,
    changeInput: (changes) => setInput((previous) => ({ ...previous, ...changes })),
    submitForm: () => saveMutation.mutate(undefined, { onSuccess: () => onSaved() }),
  };
}
