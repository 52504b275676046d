import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CatchFormValues } from '../../domain/catches/catchForm';
import { parseWeightInput } from '../../domain/catches/weightInput';
import { useCatchDrafts } from '../../hooks/catches/useCatchQueries';
import { useOpenCatchForm } from '../../hooks/catches/useOpenCatchForm';
import { useFormatter } from '../../hooks/common/useFormatter';
import { joinParts } from '../../i18n/formats/joinParts';
import type { Formatter } from '../../i18n/formatter';
import { Notice } from '../common/Notice';

/** Links to each catch form that an app kill interrupted. */
export function UnsavedCatchNotices(): ReactNode {
  const { t } = useTranslation();
  const openCatchForm = useOpenCatchForm();
  const formatter = useFormatter();
  const { data: drafts } = useCatchDrafts();

  return drafts?.map(({ target, values }) => (
    <Notice
      key={target.id}
      tone="accent"
      icon="fish"
      title={t('catches.draft.title')}
      message={describeDraft(values, formatter)}
      action={{
        label: t('catches.draft.resume'),
        'aria-label': t('catches.draft.resumeLabel'),
        onPress: () => openCatchForm(target),
      }}
    />
  ));
}

function describeDraft({ species, weight, time }: CatchFormValues, formatter: Formatter): string {
  const weightResult = parseWeightInput(weight);
  return joinParts(
    formatter.formatSpecies(species),
    weightResult.status === 'valid' && formatter.formatWeight(weightResult.weightKg),
    formatter.formatTime(time.at),
  );
}
