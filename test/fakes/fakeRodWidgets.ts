import type { WidgetTimeline } from '../../src/domain/widgetTimeline';

export function createFakeRodWidgets() {
  const publishedTimelines: WidgetTimeline[] = [];
  return {
    publishedTimelines,
    publishTimeline: async (timeline: WidgetTimeline) => void publishedTimelines.push(timeline),
  };
}
