import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AnalyticsView } from '../../src/components/analytics/AnalyticsView';
import { EmptyAnalytics } from '../../src/components/analytics/EmptyAnalytics';
import { QueryView } from '../../src/components/common/QueryView';
import { ScreenContainer } from '../../src/components/common/ScreenContainer';
import { TabHeader } from '../../src/components/common/TabHeader';
import { useLogRange } from '../../src/hooks/analytics/useAnalytics';

export default function AnalyticsScreen(): ReactElement {
  const { t } = useTranslation();
  const logRangeQuery = useLogRange();
  if (logRangeQuery.data) return <AnalyticsView logRange={logRangeQuery.data} />;

  return (
    <ScreenContainer edges={['top']} header={<TabHeader title={t('tabs.analytics')} />}>
      <QueryView query={logRangeQuery}>{() => <EmptyAnalytics />}</QueryView>
    </ScreenContainer>
  );
}
