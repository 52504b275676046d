import { buildRod, NOW } from '../../../test/builders';
import {
  buildRunningRod,
  buildRunningRods,
  buildTestSnapshot,
  buildTestTimeline,
} from '../../../test/widgets/snapshotBuilders';
import {
  createLayoutRenderer,
  type LayoutRenderer,
  listNodes,
  listTexts,
  type ViewNode,
} from '../../../test/widgets/widgetRuntime';
import { MAX_NAME_LENGTH } from '../../domain/limits';
import type { Rod } from '../../domain/records';
import { MINUTE_MS } from '../../domain/time';
import { buildWidgetTimeline } from '../../domain/widgets/widgetTimeline';
import { buildActivityProps, buildWidgetProps } from './layoutProps';
import { RodTimersActivity } from './RodTimersActivity';
import { RodTimersWidget } from './RodTimersWidget';

type ActivityViews = Record<keyof ReturnType<typeof RodTimersActivity>, ViewNode>;

const ROD_COUNT_CASES = [
  { rodCount: 0, expectedNames: [] },
  { rodCount: 1, expectedNames: ['Rod 1'] },
  { rodCount: 3, expectedNames: ['Rod 1', 'Rod 2', 'Rod 3'] },
  { rodCount: 4, expectedNames: ['Rod 1', 'Rod 2', 'Rod 3', 'Rod 4'] },
  { rodCount: 6, expectedNames: ['Rod 1', 'Rod 2', 'Rod 3', 'Rod 4'] },
];
const PAUSED_ROD = buildRod({ timerState: 'paused', remainingSec: 4110 });

let renderLayout: LayoutRenderer;

beforeAll(() => {
  renderLayout = createLayoutRenderer();
});

function renderWidget(widgetFamily: string, rods: Rod[]): ViewNode {
  const [{ content }] = buildTestTimeline(rods);
  return renderLayout(RodTimersWidget, buildWidgetProps(content), { widgetFamily });
}

function renderActivity(rods: Rod[], environment = { isStale: false }): ActivityViews {
  return renderLayout(RodTimersActivity, buildActivityProps(buildTestTimeline(rods)), environment);
}

function listRodNames(view: ViewNode): string[] {
  return listTexts(view).filter((text) => text.startsWith('Rod '));
}

describe.each(['systemSmall', 'systemMedium', 'accessoryRectangular'])(
  'the %s widget',
  (family) => {
    it.each(ROD_COUNT_CASES)(
      'names up to four of $rodCount rods',
      ({ rodCount, expectedNames }) => {
        const view = renderWidget(family, buildRunningRods(rodCount));

        expect(listRodNames(view)).toEqual(expectedNames);
      },
    );

    it('counts the rods that have no row', () => {
      expect(listTexts(renderWidget(family, buildRunningRods(6)))).toContain('+2');
    });

    it('lets the system count a running timer down', () => {
      const view = renderWidget(family, [buildRunningRod('Left', 5)]);

      const clock = listNodes(view).find(({ props }) => props.dateStyle === 'timer');
      expect(clock?.props.date).toBe(NOW + 5 * MINUTE_MS);
    });

    it('shows the time left on a paused timer', () => {
      expect(listTexts(renderWidget(family, [PAUSED_ROD]))).toContain('1:08:30');
    });

    it('links to Live Session', () => {
      const view = renderWidget(family, buildRunningRods(1));

      expect(view.props.modifiers).toContainEqual({
        $type: 'widgetURL',
        url: 'bankstick://session/live',
      });
    });

    it('shows only the title and summary when there are no rods', () => {
      expect(listTexts(renderWidget(family, []))).toEqual(['North Bank · Peg 4', '2 fish']);
    });

    it('renders a placeholder when it has no props', () => {
      const view = renderLayout<ViewNode>(RodTimersWidget, {}, { widgetFamily: family });

      expect(listNodes(view).map(({ type }) => type)).toEqual(['VStackView', 'ImageView']);
    });
  },
);

describe('the Live Activity', () => {
  describe.each(['banner', 'bannerSmall', 'expandedBottom'] as const)('%s', (region) => {
    it.each(ROD_COUNT_CASES)(
      'names up to four of $rodCount rods',
      ({ rodCount, expectedNames }) => {
        const views = renderActivity(buildRunningRods(rodCount));

        expect(listRodNames(views[region])).toEqual(expectedNames);
      },
    );
  });

  it('shows the spot, the fish count and the state of a paused rod', () => {
    const { banner } = renderActivity([PAUSED_ROD]);

    expect(listTexts(banner)).toEqual([
      'North Bank · Peg 4',
      '2 fish',
      'Left',
      'Paused',
      '1:08:30',
    ]);
  });

  it('lets the system advance the bar and the clock of a running timer', () => {
    const { banner } = renderActivity([buildRunningRod('Left', 5)]);

    const props = { timerInterval: { lower: NOW - 15 * MINUTE_MS, upper: NOW + 5 * MINUTE_MS } };
    expect(listNodes(banner).filter((node) => node.props.timerInterval)).toMatchObject([
      { type: 'ProgressView', props },
      { type: 'TextView', props },
    ]);
  });

  it('marks the first timer as expired once the activity is stale', () => {
    const { banner } = renderActivity(buildRunningRods(2), { isStale: true });

    expect(listTexts(banner).slice(2)).toEqual(['Rod 1', 'Time’s up', 'Rod 2']);
  });

  it('shows the rod that is due first in the compact Dynamic Island', () => {
    const views = renderActivity([buildRunningRod('Left', 9), buildRunningRod('Right', 2)]);

    expect(listTexts(views.compactLeading)).toEqual(['Right']);
  });

  it('fits in the 4 KB that iOS allows, with the longest names', () => {
    const name = '🎣'.repeat(MAX_NAME_LENGTH / 2);
    const rods = buildRunningRods(6).map((rod) => ({ ...rod, name }));
    const snapshot = buildTestSnapshot({
      rods,
      summary: { spotName: name, sector: name, catchCount: 100 },
    });

    const props = JSON.stringify(buildActivityProps(buildWidgetTimeline(snapshot, NOW)));

    expect(Buffer.byteLength(JSON.stringify({ name: 'RodTimersActivity', props }))).toBeLessThan(
      4000,
    );
  });
});
