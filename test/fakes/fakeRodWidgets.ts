import type { WidgetTimeline } from '../../src/domain/widgets/widgetTimeline';

export function createFakeRodWidgets() {
  const publishedTimelines: WidgetTimeline[] = [];
  return {
    publishedTimelines,
    publishTimeline: async (timeline: WidgetTimeline) => void publishedTimelines.push(timeline),
  };
}
