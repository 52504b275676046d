import { NOW } from '../../../test/builders';
import { buildRunningRod, buildTestTimeline } from '../../../test/widgets/snapshotBuilders';
import { MINUTE_MS } from '../../domain/time';
import {
  type Activity,
  createLiveActivityPublisher,
  RENEWAL_AGE_MS,
} from './liveActivityPublisher';

const FOREGROUND = { isForeground: true };
const BACKGROUND = { isForeground: false };
const RODS = [buildRunningRod('Left', 15)];

function createFakeFactory() {
  const activities = new Set<Activity & { staleDate?: Date }>();
  return {
    getInstances: () => [...activities],
    start(_props: object, _url: string, staleDate?: Date) {
      const activity = {
        staleDate,
        async update(_nextProps: object, nextStaleDate?: Date) {
          activity.staleDate = nextStaleDate;
        },
        async end() {
          activities.delete(activity);
        },
      };
      activities.add(activity);
      return activity;
    },
  };
}

async function startActivity() {
  const factory = createFakeFactory();
  const publishActivity = createLiveActivityPublisher(factory);
  await publishActivity(buildTestTimeline(RODS), FOREGROUND);
  return { factory, publishActivity, firstActivity: factory.getInstances()[0] };
}

function createFailingPublisher(code: string) {
  return createLiveActivityPublisher({
    getInstances: () => [],
    start() {
      throw Object.assign(new Error(code), { code });
    },
  });
}

it('starts an activity that becomes stale at the next expiry', async () => {
  const { firstActivity } = await startActivity();

  expect(firstActivity?.staleDate).toEqual(new Date(NOW + 15 * MINUTE_MS));
});

it('updates a recent activity in place', async () => {
  const { publishActivity, firstActivity } = await startActivity();

  await publishActivity(buildTestTimeline([buildRunningRod('Left', 20)]), FOREGROUND);

  expect(firstActivity?.staleDate).toEqual(new Date(NOW + 20 * MINUTE_MS));
});

it('replaces an older activity in the foreground', async () => {
  const { factory, publishActivity, firstActivity } = await startActivity();

  await publishActivity(buildTestTimeline(RODS, NOW + RENEWAL_AGE_MS), FOREGROUND);

  expect(factory.getInstances()).toHaveLength(1);
  expect(factory.getInstances()).not.toContain(firstActivity);
});

it('keeps an older activity in the background, where none can be started', async () => {
  const { factory, publishActivity, firstActivity } = await startActivity();

  await publishActivity(buildTestTimeline(RODS, NOW + RENEWAL_AGE_MS), BACKGROUND);

  expect(factory.getInstances()).toEqual([firstActivity]);
});

it('ends the activity when no rods remain', async () => {
  const { factory, publishActivity } = await startActivity();

  await publishActivity(buildTestTimeline([]), BACKGROUND);

  expect(factory.getInstances()).toEqual([]);
});

it('resolves when Live Activities are switched off', async () => {
  const publishActivity = createFailingPublisher('ERR_LIVE_ACTIVITIES_NOT_SUPPORTED');

  await expect(publishActivity(buildTestTimeline(RODS), FOREGROUND)).resolves.toBeUndefined();
});

it('rejects when a start fails for another reason', async () => {
  const publishActivity = createFailingPublisher('ERR_START_LIVE_ACTIVITY');

  await expect(publishActivity(buildTestTimeline(RODS), FOREGROUND)).rejects.toThrow('ERR_START');
});
