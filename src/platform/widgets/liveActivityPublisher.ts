import type { LiveActivity } from 'expo-widgets';
import { MINUTE_MS } from '../../domain/time';
import type { WidgetTimeline } from '../../domain/widgets/widgetTimeline';
import { type ActivityProps, buildActivityProps, LIVE_SESSION_URL } from './layoutProps';

/** iOS ends an activity 8 hours after its start, so an older one is replaced when it can be. */
export const RENEWAL_AGE_MS = 10 * MINUTE_MS;

export type Activity = Pick<LiveActivity<ActivityProps>, 'update' | 'end'>;

export interface ActivityFactory {
  start: (props: ActivityProps, url: string, staleDate?: Date) => Activity;
  getInstances: () => Activity[];
}

type LiveActivityPublisher = (
  timeline: WidgetTimeline,
  appState: { isForeground: boolean },
) => Promise<void>;

function getStaleDate([, nextEntry]: WidgetTimeline): Date | undefined {
  return nextEntry && new Date(nextEntry.startsAt);
}

/** Does nothing when the user has switched Live Activities off for the app. */
function startActivity(factory: ActivityFactory, timeline: WidgetTimeline): void {
  try {
    factory.start(buildActivityProps(timeline), LIVE_SESSION_URL, getStaleDate(timeline));
  } catch (error) {
    const errorCode = error instanceof Error && 'code' in error ? error.code : null;
    if (errorCode !== 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED') throw error;
  }
}

async function updateActivities(activities: Activity[], timeline: WidgetTimeline): Promise<void> {
  const props = buildActivityProps(timeline);
  await Promise.all(activities.map((activity) => activity.update(props, getStaleDate(timeline))));
}

async function endActivities(activities: Activity[]): Promise<void> {
  await Promise.all(activities.map((activity) => activity.end('immediate')));
}

/** Keeps one Live Activity while a timeline has rows. iOS starts one only in the foreground. */
export function createLiveActivityPublisher(factory: ActivityFactory): LiveActivityPublisher {
  // An activity from an earlier process has an unknown age, and counts as due for renewal.
  let activityStartedAt = 0;

  return async (timeline, { isForeground }) => {
    const [{ startsAt: now, content }] = timeline;
    const activities = factory.getInstances();
    const isStartDue = activities.length === 0 || now - activityStartedAt >= RENEWAL_AGE_MS;

    if (content.rows.length === 0) {
      await endActivities(activities);
    } else if (isStartDue && isForeground) {
      startActivity(factory, timeline);
      activityStartedAt = now;
      await endActivities(activities);
    } else {
      await updateActivities(activities, timeline);
    }
  };
}
