import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colors, sizes } from '../../constants/theme';
import { useCsvExport } from '../../hooks/sharing/useCsvExport';
import { CATCH_TABLE } from '../../lib/export/catchTable';
import { SESSION_TABLE } from '../../lib/export/sessionTable';
import { Icon } from '../common/Icon';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { Spinner } from '../common/Spinner';

export function ExportSection(): ReactElement {
  const { t } = useTranslation();
  const rows = [
    { name: 'catches', icon: 'fish-outline', mutation: useCsvExport(CATCH_TABLE) },
    { name: 'sessions', icon: 'calendar-outline', mutation: useCsvExport(SESSION_TABLE) },
  ] as const;
  const isExporting = rows.some(({ mutation }) => mutation.isPending);

  return (
    <>
      <SectionHeader label={t('csvExport.title')} />
      <ListCard>
        {rows.map(({ name, icon, mutation }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`csvExport.${name}`)}
            subtitle={t(`csvExport.${name}Hint`)}
            trailing={
              mutation.isPending ? (
                <Spinner label={t('csvExport.preparing')} />
              ) : (
                <Icon name="share-outline" size={sizes.icon} color={colors.textMuted} />
              )
            }
            isDisabled={isExporting}
            onPress={() => mutation.mutate()}
          />
        ))}
      </ListCard>
    </>
  );
}
