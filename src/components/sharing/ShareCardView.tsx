import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import type { ShareCard } from '../../lib/sharing/shareCard';
import { SHARED_IMAGE_SIZE } from '../../services/sharing';
import { BrandMark } from '../common/BrandMark';
import { CardGraphicView } from './CardGraphicView';
import { CardPhoto } from './CardPhoto';
import { CardSummary } from './CardSummary';
import { CardText } from './CardText';

/** At two pixels a point, which is the lowest density of an iPhone, no text is scaled up. */
const LAYOUT_WIDTH = SHARED_IMAGE_SIZE.width / 2;
const LAYOUT_HEIGHT = SHARED_IMAGE_SIZE.height / 2;

interface ShareCardViewProps {
  card: ShareCard;
  width: number;
  /** Called when the card's photo has loaded or has proved unavailable. */
  onPhotoSettled?: () => void;
}

/** Lays out at one size and scales to `width`, so that the preview equals the shared image. */
export function ShareCardView({ card, width, onPhotoSettled }: ShareCardViewProps): ReactElement {
  const { t } = useTranslation();
  const scale = width / LAYOUT_WIDTH;
  const graphic = <CardGraphicView graphic={card.graphic} />;

  return (
    <View style={[styles.frame, { width, height: LAYOUT_HEIGHT * scale }]}>
      <View style={[styles.card, { transform: [{ scale }] }]}>
        <View style={styles.picture}>
          {card.photoId === null ? (
            graphic
          ) : (
            <CardPhoto photoId={card.photoId} fallback={graphic} onSettled={onPhotoSettled} />
          )}
        </View>
        <View style={styles.header}>
          <BrandMark />
          <CardText variant="figure">{t('common.appName')}</CardText>
          <CardText variant="heading" align="right" style={styles.date}>
            {card.date}
          </CardText>
        </View>
        <CardSummary card={card} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.background },
  card: { width: LAYOUT_WIDTH, height: LAYOUT_HEIGHT, transformOrigin: 'top left' },
  picture: { flex: 1 },
  header: {
    position: 'absolute',
    top: spacing.xl,
    left: spacing.xxl,
    right: spacing.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  date: { flex: 1 },
});
