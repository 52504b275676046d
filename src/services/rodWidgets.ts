import type { WidgetTimeline } from '../domain/widgets/widgetTimeline';

/** The home-screen widgets and the lock-screen status. */
export interface RodWidgets {
  /** Replaces the stored timeline. The system then advances through it without the app. */
  publishTimeline: (timeline: WidgetTimeline) => Promise<void>;
}
