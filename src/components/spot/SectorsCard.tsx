import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { getCatchRate, isSmallSample } from '../../domain/setup/setupRanking';
import type { SectorTotals } from '../../domain/spots/sectors';
import { useCollapsedList } from '../../hooks/common/useCollapsedList';
import { useFormatter } from '../../hooks/common/useFormatter';
import { formatRate } from '../../i18n/formats/analyticsFormats';
import { joinParts } from '../../i18n/formats/joinParts';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SectionHeader } from '../common/SectionHeader';
import { StarRating } from '../common/StarRating';

const COLLAPSED_ROW_COUNT = 5;

export function SectorsCard({ sectors }: { sectors: SectorTotals[] }): ReactElement {
  const { t } = useTranslation();
  const { visibleItems, toggleAction } = useCollapsedList(sectors, COLLAPSED_ROW_COUNT);

  return (
    <Card>
      <SectionHeader label={t('spots.detail.sectors')} action={toggleAction} />
      {visibleItems.map((sector) => (
        <SectorRow key={sector.name ?? ''} sector={sector} />
      ))}
    </Card>
  );
}

function SectorRow({ sector }: { sector: SectorTotals }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { name, sessionCount, rodHours, averageRating } = sector;

  const evidence = joinParts(
    t('spots.detail.catchRate', { rate: formatRate(getCatchRate(sector), formatter) }),
    t('common.sessionCount', { count: sessionCount }),
    isSmallSample(rodHours) && t('spots.detail.smallSample'),
  );

  return (
    <View accessible style={styles.row}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{name ?? t('spots.detail.noSector')}</AppText>
        <AppText variant="caption">{sessionCount > 0 ? evidence : t('spots.notFished')}</AppText>
      </View>
      {averageRating !== null && <StarRating rating={averageRating} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
