import { colors } from '../../constants/theme';
import type { WidgetContent, WidgetTimeline } from '../../domain/widgets/widgetTimeline';

const HOME_URL = 'bankstick://';
export const LIVE_SESSION_URL = 'bankstick://session/live';

// A layout is serialized and runs in the widget extension, so it receives the theme as a prop.
const PALETTE = {
  card: colors.card,
  accent: colors.accent,
  textPrimary: colors.textPrimary,
  textSecondary: colors.textSecondary,
};

export interface WidgetProps {
  content: WidgetContent;
  palette: typeof PALETTE;
  url: string;
}

export interface ActivityProps {
  content: WidgetContent;
  /** Replaces `content` at the activity's stale date, which is the next timer expiry. */
  staleContent: WidgetContent;
  palette: typeof PALETTE;
}

export function buildWidgetProps(content: WidgetContent): WidgetProps {
  return { content, palette: PALETTE, url: content.rows.length > 0 ? LIVE_SESSION_URL : HOME_URL };
}

export function buildActivityProps([currentEntry, nextEntry]: WidgetTimeline): ActivityProps {
  return {
    content: currentEntry.content,
    staleContent: (nextEntry ?? currentEntry).content,
    palette: PALETTE,
  };
}
