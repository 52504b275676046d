import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { HERO_TEXT_OVERLAP } from '../../hooks/photos/useHeroLayout';
import { AppPressable } from '../common/AppPressable';
import { DepthContours } from '../common/DepthContours';
import { EdgeFade } from '../common/EdgeFade';
import { PhotoImage } from './PhotoImage';

interface PhotoHeroProps {
  /** Null draws depth contours. */
  photoId: string | null;
  /** From `useHeroLayout`. */
  height: number;
  onPhotoPress: (photoId: string) => void;
  /** The screen's title block, which starts over the photo's lower edge. */
  children: ReactNode;
}

/** The photo and title at the top of a screen. It extends under the status bar. */
export function PhotoHero({
  photoId,
  height,
  onPhotoPress,
  children,
}: PhotoHeroProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View>
      <View style={[styles.picture, { height }]}>
        {photoId === null ? (
          <DepthContours centerX={0.7} centerY={0.45} />
        ) : (
          <AppPressable
            aria-label={t('catches.photos.openCover')}
            onPress={() => onPhotoPress(photoId)}
            style={styles.fill}
          >
            <PhotoImage photoId={photoId} style={styles.fill} />
          </AppPressable>
        )}
        <EdgeFade height={photoId === null ? '100%' : '40%'} />
      </View>
      <View style={styles.text}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { overflow: 'hidden', backgroundColor: colors.water },
  fill: { flex: 1 },
  text: { marginTop: -HERO_TEXT_OVERLAP, paddingHorizontal: spacing.lg },
});
