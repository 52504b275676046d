import manropeBold from '../../assets/fonts/Manrope-Bold.ttf';
import manropeExtraBold from '../../assets/fonts/Manrope-ExtraBold.ttf';
import manropeMedium from '../../assets/fonts/Manrope-Medium.ttf';
import { fontFamilies } from './theme';

/** The argument of `useFonts`. */
export const FONT_ASSETS = {
  [fontFamilies.medium]: manropeMedium,
  [fontFamilies.bold]: manropeBold,
  [fontFamilies.extraBold]: manropeExtraBold,
};
