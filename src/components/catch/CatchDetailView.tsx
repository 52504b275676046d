import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { pairPhotosWithCatches } from '../../domain/session/sessionTimeline';
import { useFormatter } from '../../hooks/common/useFormatter';
import { useHeroLayout } from '../../hooks/photos/useHeroLayout';
import type { CatchDetail } from '../../lib/catches/findCatchDetail';
import { AppText } from '../common/AppText';
import { ScreenContainer } from '../common/ScreenContainer';
import { SectionHeader } from '../common/SectionHeader';
import { HeroHeader } from '../photo/HeroHeader';
import { PhotoHero } from '../photo/PhotoHero';
import { PhotoStrip } from '../photo/PhotoStrip';
import { PhotoViewer } from '../photo/PhotoViewer';
import { SessionCard } from '../session/SessionCard';
import { CatchWeatherCard } from '../weather/CatchWeatherCard';
import { CatchActions } from './CatchActions';
import { CatchHeadline } from './CatchHeadline';
import { CatchSetupCard } from './CatchSetupCard';

const PHOTO_ASPECT_RATIO = 6 / 5;

export function CatchDetailView({ detail }: { detail: CatchDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatSpecies, formatWeight } = useFormatter();
  const { catchRecord, sessionSummary } = detail;
  const photos = pairPhotosWithCatches(detail.photos, [catchRecord]);
  const [viewedPhotoId, setViewedPhotoId] = useState<string | null>(null);
  const hero = useHeroLayout(photos.length > 0, PHOTO_ASPECT_RATIO);

  return (
    <ScreenContainer edges={['bottom']} isScrollable={false} isPadded={false}>
      <HeroHeader
        title={formatWeight(catchRecord.weightKg)}
        subtitle={formatSpecies(catchRecord.species)}
        isCollapsed={hero.isCollapsed}
        hasShade={photos.length > 0}
        actions={<CatchActions detail={detail} />}
      />
      <ScrollView indicatorStyle="white" scrollEventThrottle={16} onScroll={hero.handleScroll}>
        <PhotoHero
          photoId={photos[0]?.photoId ?? null}
          height={hero.heroHeight}
          onPhotoPress={setViewedPhotoId}
        >
          <CatchHeadline detail={detail} />
        </PhotoHero>
        <View style={styles.body}>
          {catchRecord.note !== null && <AppText selectable>{catchRecord.note}</AppText>}
          <CatchSetupCard detail={detail} />
          <CatchWeatherCard weather={detail.weather} caughtAt={catchRecord.at} spot={detail.spot} />
          {photos.length > 1 && <PhotoStrip photos={photos} onPhotoPress={setViewedPhotoId} />}
          <SectionHeader label={t('catches.session')} />
          <SessionCard summary={sessionSummary} />
        </View>
      </ScrollView>
      {viewedPhotoId !== null && (
        <PhotoViewer
          photos={photos}
          initialPhotoId={viewedPhotoId}
          onClose={() => setViewedPhotoId(null)}
        />
      )}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.lg },
});
