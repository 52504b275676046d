import { MAX_MARKER_COUNT } from '../limits';
import type { MarkerPlan, RodPlan } from '../records';
import { createGroupingKey } from '../text';
import { createRodPlan, type RodDefaults } from './rodDefaults';
import { assertRodCount } from './rodRules';
import type { SessionDraft } from './sessionDraft';
import type { SetupSuggestion } from './setupSuggestion';

/** Clears `rodsBeforeSuggestion`, because an undo would also discard this change. */
function replaceRods(draft: SessionDraft, rods: RodPlan[]): SessionDraft {
  return { ...draft, rods, rodsBeforeSuggestion: undefined };
}

export function appendRod(draft: SessionDraft, defaults: RodDefaults): SessionDraft {
  assertRodCount(draft.rods.length + 1);
  return replaceRods(draft, [...draft.rods, createRodPlan(draft.rods, defaults)]);
}

export function replaceRod(
  draft: SessionDraft,
  slotIndex: number,
  editedRod: RodPlan,
): SessionDraft {
  return replaceRods(
    draft,
    draft.rods.map((rod, index) => (index === slotIndex ? editedRod : rod)),
  );
}

export function removeRod(draft: SessionDraft, slotIndex: number): SessionDraft {
  assertRodCount(draft.rods.length - 1);
  return replaceRods(
    draft,
    draft.rods.filter((_, index) => index !== slotIndex),
  );
}

/**
 * Fills in each suggested slot's setup and adds the rods that are missing. A rod keeps its colour
 * and any name that the angler gave it. Its `markerId` is cleared, as its distance changes.
 */
export function applySuggestion(
  draft: SessionDraft,
  { slots }: SetupSuggestion,
  defaults: RodDefaults,
): SessionDraft {
  const rods = [...draft.rods];
  for (const [slotIndex, { setup, rodName }] of slots.entries()) {
    const rod = rods[slotIndex] ?? createRodPlan(rods, defaults);
    const hasDefaultName = rod.name === defaults.formatRodName(slotIndex + 1);
    const isNameUnused = rods.every(({ name }) => name !== rodName);
    const name = hasDefaultName && isNameUnused ? rodName : rod.name;
    rods[slotIndex] = { ...rod, ...setup, name, markerId: null };
  }
  return { ...draft, rods, rodsBeforeSuggestion: draft.rodsBeforeSuggestion ?? draft.rods };
}

export function undoSuggestion(draft: SessionDraft): SessionDraft {
  return replaceRods(draft, draft.rodsBeforeSuggestion ?? draft.rods);
}

export function appendMissingMarkers(
  draft: SessionDraft,
  candidates: readonly MarkerPlan[],
): SessionDraft {
  return { ...draft, markers: [...draft.markers, ...listMissingMarkers(draft, candidates)] };
}

export function upsertMarker(draft: SessionDraft, marker: MarkerPlan): SessionDraft {
  return { ...draft, markers: [...draft.markers.filter(({ id }) => id !== marker.id), marker] };
}

export function removeMarker(draft: SessionDraft, markerId: string): SessionDraft {
  return {
    ...draft,
    markers: draft.markers.filter((marker) => marker.id !== markerId),
    rods: draft.rods.map((rod) => (rod.markerId === markerId ? { ...rod, markerId: null } : rod)),
  };
}

/** Returns the `candidates` that `draft` has neither by id nor by label, as many as still fit. */
export function listMissingMarkers(
  draft: SessionDraft,
  candidates: readonly MarkerPlan[],
): MarkerPlan[] {
  const ids = new Set(draft.markers.map((marker) => marker.id));
  const labelKeys = new Set(draft.markers.map((marker) => createGroupingKey(marker.label)));
  return candidates
    .filter(({ id, label }) => !ids.has(id) && !labelKeys.has(createGroupingKey(label)))
    .slice(0, MAX_MARKER_COUNT - draft.markers.length);
}
