import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CatchFormTarget } from '../../domain/catches/catchForm';
import { useCatchFormSource } from '../../hooks/catches/useCatchQueries';
import { RecordQueryView } from '../common/RecordQueryView';
import { CatchForm } from './CatchForm';

export function CatchEntry({ target }: { target: CatchFormTarget }): ReactElement {
  const { t } = useTranslation();
  const sourceQuery = useCatchFormSource(target);
  const missingTitle =
    target.type === 'catch' ? t('catches.missingTitle') : t('errors.notFoundTitle');

  return (
    <RecordQueryView query={sourceQuery} missingTitle={missingTitle}>
      {(source) => <CatchForm key={target.id} initialSource={source} />}
    </RecordQueryView>
  );
}
