import type { ComponentProps, ReactElement } from 'react';
import { AppText } from '../common/AppText';

/** An image has a fixed size, so its text ignores the system text size and is one line by default. */
export function CardText(props: ComponentProps<typeof AppText>): ReactElement {
  return <AppText allowFontScaling={false} numberOfLines={1} {...props} />;
}
