import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme';
import { EdgeFade } from '../common/EdgeFade';

/** Equal heights put the backdrop's centre halfway between the header and the summary. */
export const CARD_HEADER_HEIGHT = 64;
const SUMMARY_OVERLAP = CARD_HEADER_HEIGHT;
const FADE_HEIGHT = 170;

/** Fills the top of a card with `children`, and fades out behind the summary's first lines. */
export function CardBackdrop({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.backdrop}>
      {children}
      <EdgeFade height={FADE_HEIGHT} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    bottom: -SUMMARY_OVERLAP,
    backgroundColor: colors.water,
  },
});
