import type { ComponentProps, ReactElement } from 'react';
import { AppText } from '../common/AppText';

/** Pins and town names have fixed space. The spot list has the same values at any text size. */
const MAX_FONT_SCALE = 1.3;

export function MapText(props: ComponentProps<typeof AppText>): ReactElement {
  return (
    <AppText variant="axis" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />
  );
}
