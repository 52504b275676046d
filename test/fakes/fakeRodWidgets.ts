import type { WidgetTimeline } from '../../src/domain/widgetTimeline';
import type { RodWidgets } from '../../src/services/rodWidgets';

export interface FakeRodWidgets extends RodWidgets {
  publishedTimelines: WidgetTimeline[];
}

export function createFakeRodWidgets(): FakeRodWidgets {
  const publishedTimelines: WidgetTimeline[] = [];
  return {
    publishedTimelines,
    async publishTimeline(timeline) {
      publishedTimelines.push(timeline);
    },
  };
}
