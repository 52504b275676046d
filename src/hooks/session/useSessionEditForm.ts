import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasEditedFields, pickEditedFields } from '../../domain/editedFields';
import type { SessionDetail } from '../../domain/session/sessionDetail';
import { findSessionTimeIssue, type SessionTimes } from '../../domain/session/sessionTimes';
import { updateSession } from '../../lib/session/sessionChanges';
import { createSessionTitleSchema } from '../../lib/setup/setupSchemas';
import { useServices } from '../../services/ServicesContext';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { useGoBack } from '../common/useGoBack';
import { useLogMutation } from '../log/useLogMutation';

type SessionEditFields = SessionTimes & { title: string | null; sector: string | null };

interface SessionEditFormState {
  fields: SessionEditFields;
  titleError: string | undefined;
  timeError: string | undefined;
  isSaving: boolean;
  changeFields: (changes: Partial<SessionEditFields>) => void;
  submitForm: () => void;
}

export function useSessionEditForm({ session, bites }: SessionDetail): SessionEditFormState {
  const { t } = useTranslation();
  const { getCurrentTime, playHaptic } = useServices();
  const goBack = useGoBack();
  const { title, sector, startedAt, endedAt } = session;
  const [initialFields] = useState<SessionEditFields>({ title, sector, startedAt, endedAt });
  const [fields, setFields] = useState(initialFields);
  const saveMutation = useLogMutation(updateSession);
  const disableDiscardGuard = useDiscardGuard(hasEditedFields(initialFields, fields));

  const titleResult = createSessionTitleSchema(t).safeParse(fields.title ?? '');
  const timeChange = { previous: initialFields, next: fields };
  const timeIssue = findSessionTimeIssue(timeChange, bites, getCurrentTime());

  function closeForm(): void {
    disableDiscardGuard();
    goBack();
  }

  function submitForm(): void {
    if (!titleResult.success || timeIssue !== null) {
      playHaptic('warning');
      return;
    }
    const changes = pickEditedFields(initialFields, { ...fields, title: titleResult.data });
    saveMutation.mutate({ sessionId: session.id, changes }, { onSuccess: closeForm });
  }

  return {
    fields,
    titleError: titleResult.error?.issues[0]?.message,
    timeError: timeIssue === null ? undefined : t(`sessionDetail.edit.issues.${timeIssue}`),
    isSaving: saveMutation.isPending,
    changeFields: (changes) => setFields((previous) => ({ ...previous, ...changes })),
    submitForm,
  };
}
