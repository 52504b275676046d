import { buildMarker, buildRodPlan, buildSessionDraft, NOW } from '../../../test/builders';
import { ROD_DEFAULTS } from '../../../test/setupFixtures';
import { ROD_COLOURS } from '../../constants/rodColours';
import {
  appendRod,
  applySuggestion,
  listMissingMarkers,
  removeMarker,
  removeRod,
  undoSuggestion,
} from './draftChanges';
import { pickRodSetup } from './rodSetup';
import type { SetupSuggestion } from './setupSuggestion';

const SUGGESTED_SETUP = pickRodSetup(
  buildRodPlan({
    rig: 'Chod',
    hookBait: 'Wafter',
    stickMix: 'Krill',
    groundbait: 'Hemp',
    timerMinutes: 45,
    distance: 72,
  }),
);

function buildSuggestion(rodNames = ['Left']): SetupSuggestion {
  const slots = rodNames.map((rodName) => ({
    setup: SUGGESTED_SETUP,
    rodName,
    catchCount: 1,
    rodHours: 10,
    sessionCount: 2,
    lastUsedAt: NOW,
  }));
  return { slots, bestSlot: slots[0] };
}

describe('appendRod', () => {
  it('takes the first unused colour', () => {
    const draft = buildSessionDraft({
      rods: [buildRodPlan({ colour: ROD_COLOURS.red }), buildRodPlan({ colour: ROD_COLOURS.blue })],
    });

    expect(appendRod(draft, ROD_DEFAULTS).rods[2].colour).toBe(ROD_COLOURS.green);
  });

  it('copies the setup of the last rod', () => {
    const setup = { rig: 'Chod', stickMix: 'Krill', timerMinutes: 45, distance: 72 };
    const draft = buildSessionDraft({ rods: [buildRodPlan(setup)] });

    expect(appendRod(draft, ROD_DEFAULTS).rods[1]).toMatchObject(setup);
  });

  it('skips a default name that is in use', () => {
    const draft = buildSessionDraft({ rods: [buildRodPlan({ name: 'Rod 2' })] });

    expect(appendRod(draft, ROD_DEFAULTS).rods[1].name).toBe('Rod 3');
  });

  it('copies the timer and distance of the last rod', () => {
    const copiedFields = { timerMinutes: 7, distance: 14.5, distanceUnit: 'wraps' } as const;
    const draft = buildSessionDraft({ rods: [buildRodPlan(copiedFields)] });

    expect(appendRod(draft, ROD_DEFAULTS).rods[1]).toMatchObject(copiedFields);
  });

  it('throws for a seventh rod', () => {
    const draft = buildSessionDraft({ rods: Array.from({ length: 6 }, () => buildRodPlan()) });

    expect(() => appendRod(draft, ROD_DEFAULTS)).toThrow('received 7');
  });
});

describe('removeRod', () => {
  it('throws for the only rod', () => {
    expect(() => removeRod(buildSessionDraft(), 0)).toThrow('received 0');
  });
});

describe('applySuggestion', () => {
  it('replaces the setup of a rod and keeps its name and colour', () => {
    const rod = buildRodPlan({ name: 'Margin', colour: ROD_COLOURS.cyan });

    const { rods } = applySuggestion(
      buildSessionDraft({ rods: [rod] }),
      buildSuggestion(),
      ROD_DEFAULTS,
    );

    expect(rods).toEqual([{ ...rod, ...SUGGESTED_SETUP }]);
  });

  it('adds missing rods under the names that they last had', () => {
    const { rods } = applySuggestion(
      buildSessionDraft(),
      buildSuggestion(['Left', 'Right']),
      ROD_DEFAULTS,
    );

    expect(rods[1]).toMatchObject({ ...SUGGESTED_SETUP, name: 'Right' });
  });

  it('leaves a rod beyond the suggested slots unchanged', () => {
    const draft = appendRod(buildSessionDraft(), ROD_DEFAULTS);

    expect(applySuggestion(draft, buildSuggestion(), ROD_DEFAULTS).rods[1]).toEqual(draft.rods[1]);
  });
});

describe('undoSuggestion', () => {
  it('restores the rods from before the first of two applications', () => {
    const draft = buildSessionDraft();
    const appliedOnce = applySuggestion(draft, buildSuggestion(), ROD_DEFAULTS);
    const appliedTwice = applySuggestion(appliedOnce, buildSuggestion(), ROD_DEFAULTS);

    expect(undoSuggestion(appliedTwice)).toEqual(draft);
  });

  it('keeps a rod that was added after the suggestion', () => {
    const applied = applySuggestion(buildSessionDraft(), buildSuggestion(), ROD_DEFAULTS);

    expect(undoSuggestion(appendRod(applied, ROD_DEFAULTS)).rods).toHaveLength(2);
  });
});

describe('removeMarker', () => {
  it('detaches the rods that refer to the marker', () => {
    const marker = buildMarker();
    const draft = buildSessionDraft({
      markers: [marker],
      rods: [buildRodPlan({ markerId: marker.id })],
    });

    expect(removeMarker(draft, marker.id).rods[0].markerId).toBeNull();
  });
});

describe('listMissingMarkers', () => {
  it('omits a marker whose label the draft already has', () => {
    const draft = buildSessionDraft({ markers: [buildMarker({ label: 'gravel BAR' })] });
    const candidates = [buildMarker({ label: 'Gravel bar' }), buildMarker({ label: 'Silt' })];

    expect(listMissingMarkers(draft, candidates)).toMatchObject([{ label: 'Silt' }]);
  });
});
