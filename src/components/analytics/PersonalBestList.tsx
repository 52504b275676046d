import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../constants/theme';
import { TOP_COUNT, type PersonalBest } from '../../domain/analytics/report';
import { getLocalDay, type DateRange } from '../../domain/dateRange';
import { useCollapsedList } from '../../hooks/common/useCollapsedList';
import { useFormatter } from '../../hooks/common/useFormatter';
import { Icon } from '../common/Icon';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { PhotoImage } from '../photo/PhotoImage';

interface PersonalBestListProps {
  personalBests: readonly PersonalBest[];
  /** A best that was caught in this range is marked, unless all of them were. */
  range: DateRange;
}

export function PersonalBestList({ personalBests, range }: PersonalBestListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatSpecies, formatWeight } = useFormatter();
  const { visibleItems, toggleAction } = useCollapsedList(personalBests, TOP_COUNT);
  const periodBests = personalBests.filter((best) => isCaughtInRange(best, range));
  const markedBests = periodBests.length < personalBests.length ? periodBests : [];

  return (
    <>
      <SectionHeader label={t('analytics.personalBests.title')} action={toggleAction} />
      <ListCard>
        {visibleItems.map((best) => (
          <ListRow
            key={best.id}
            leading={<Thumbnail photoId={best.photoId} />}
            title={formatSpecies(best.species)}
            subtitle={formatDate(best.at, 'dayWithYear', best.utcOffsetMinutes)}
            footnote={
              markedBests.includes(best) ? t('analytics.personalBests.setInPeriod') : undefined
            }
            value={formatWeight(best.weightKg)}
            hasChevron
            onPress={() => router.navigate(`/catch/${best.id}`)}
          />
        ))}
      </ListCard>
    </>
  );
}

function Thumbnail({ photoId }: { photoId: string | null }): ReactElement {
  if (photoId !== null) return <PhotoImage photoId={photoId} style={styles.thumbnail} />;
  return (
    <View style={[styles.thumbnail, styles.trophy]}>
      <Icon name="trophy-outline" size={sizes.icon} color={colors.accent} />
    </View>
  );
}

function isCaughtInRange({ at, utcOffsetMinutes }: PersonalBest, range: DateRange): boolean {
  const day = getLocalDay(at, utcOffsetMinutes);
  return day >= range.firstDay && day <= range.lastDay;
}

const styles = StyleSheet.create({
  thumbnail: { width: sizes.control, height: sizes.control, borderRadius: radii.photo },
  trophy: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accentTint },
});
