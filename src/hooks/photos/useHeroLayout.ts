import { useState } from 'react';
import {
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../constants/theme';

/** How far the title block reaches into the faded edge of the picture. */
export const HERO_TEXT_OVERLAP = spacing.xxl;

const CONTOURS_HEIGHT = 176;
const MAX_WINDOW_FRACTION = 0.45;

interface HeroLayout {
  heroHeight: number;
  /** Whether text has scrolled under the header. */
  isCollapsed: boolean;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Sizes a `PhotoHero`, and tracks when its `HeroHeader` needs a background. */
export function useHeroLayout(hasPhoto: boolean, photoAspectRatio: number): HeroLayout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const pictureHeight = hasPhoto
    ? Math.round(Math.min(width / photoAspectRatio, height * MAX_WINDOW_FRACTION))
    : CONTOURS_HEIGHT;
  const collapseOffset = pictureHeight - HERO_TEXT_OVERLAP - sizes.row;

  return {
    heroHeight: insets.top + pictureHeight,
    isCollapsed,
    handleScroll: ({ nativeEvent }) => setIsCollapsed(nativeEvent.contentOffset.y > collapseOffset),
  };
}
