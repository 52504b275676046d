import { createLiveActivity, createWidget } from 'expo-widgets';
import { AppState, Platform } from 'react-native';
import type { RodWidgets } from '../services/rodWidgets';
import { getRodTimersModule } from './rodTimersModule';
import { buildWidgetProps } from './widgets/layoutProps';
import { createLiveActivityPublisher } from './widgets/liveActivityPublisher';
import { RodTimersActivity } from './widgets/RodTimersActivity';
import { RodTimersWidget } from './widgets/RodTimersWidget';

function createIosRodWidgets(): RodWidgets {
  // The widget's name must equal the one in app.config.ts.
  const widget = createWidget('RodTimersWidget', RodTimersWidget);
  const publishLiveActivity = createLiveActivityPublisher(
    createLiveActivity('RodTimersActivity', RodTimersActivity),
  );
  return {
    async publishTimeline(timeline) {
      widget.updateTimeline(
        timeline.map(({ startsAt, content }) => ({
          date: new Date(startsAt),
          props: buildWidgetProps(content),
        })),
      );
      await publishLiveActivity(timeline, { isForeground: AppState.currentState === 'active' });
    },
  };
}

function createAndroidRodWidgets(): RodWidgets {
  const nativeModule = getRodTimersModule();
  return { publishTimeline: (timeline) => nativeModule.publishTimeline(JSON.stringify(timeline)) };
}

export function createPhoneRodWidgets(): RodWidgets {
  return Platform.OS === 'ios' ? createIosRodWidgets() : createAndroidRodWidgets();
}
