import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '../../hooks/common/useGoBack';
import type { QueryState } from '../../hooks/log/queryClient';
import { EmptyState } from './EmptyState';
import { QueryView } from './QueryView';
import { ScreenContainer } from './ScreenContainer';
import { ScreenHeader } from './ScreenHeader';

interface RecordQueryViewProps<Data> {
  /** Its data is null if the record has been deleted. */
  query: QueryState<Data | null>;
  missingTitle: string;
  /** Renders the whole screen once the record has loaded. */
  children: (data: Data) => ReactElement;
}

/** Renders the loading, error and deleted states of a screen about one record. */
export function RecordQueryView<Data>({
  query,
  missingTitle,
  children,
}: RecordQueryViewProps<Data>): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  if (query.data) return children(query.data);

  return (
    <ScreenContainer header={<ScreenHeader />}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            title={missingTitle}
            message={t('errors.recordNotFound')}
            action={{ label: t('common.close'), onPress: goBack }}
          />
        )}
      </QueryView>
    </ScreenContainer>
  );
}
