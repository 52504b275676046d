import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import type { ShareCard } from '../../lib/sharing/shareCard';
import { SHARED_IMAGE_SIZE } from '../../services/sharing';
import { ShareCardView } from './ShareCardView';

/** No event reports that a view has been drawn, and the contours need a second layout pass. */
const DRAW_DELAY_MS = 200;

interface OffscreenCardProps {
  card: ShareCard;
  /** Called once, when the view is ready to be captured. */
  onDrawn: (view: View) => void;
}

/** Draws `card` beside the screen, with one device pixel for each pixel of the shared image. */
export function OffscreenCard({ card, onDrawn }: OffscreenCardProps): ReactElement {
  const viewRef = useRef<View>(null);
  const [isPhotoSettled, setIsPhotoSettled] = useState(card.photoId === null);
  const reportDrawn = useEffectEvent(() => {
    if (viewRef.current) onDrawn(viewRef.current);
  });

  useEffect(() => {
    if (!isPhotoSettled) return;
    const timeoutId = setTimeout(() => reportDrawn(), DRAW_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isPhotoSettled]);

  return (
    <View aria-hidden style={styles.offscreen}>
      <View ref={viewRef} collapsable={false}>
        <ShareCardView
          card={card}
          width={SHARED_IMAGE_SIZE.width / PixelRatio.get()}
          onPhotoSettled={() => setIsPhotoSettled(true)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offscreen: {
    position: 'absolute',
    top: 0,
    left: -2 * SHARED_IMAGE_SIZE.width,
    pointerEvents: 'none',
  },
});
