import type { Catch } from '../records';
import type { WeightInput } from './weightInput';

/** The record that Catch Entry was opened for. A 'catch' is edited; the others get a new catch. */
export interface CatchFormTarget {
  type: 'rod' | 'session' | 'bite' | 'catch';
  id: string;
}

/** A new catch lands the bite `biteId` and moves it to `at`. With null, it creates a bite. */
export type EventTime = Pick<Catch, 'at' | 'biteId'>;

export type CatchFormValues = {
  rodId: string;
  weight: WeightInput;
  species: string;
  time: EventTime;
  photoIds: string[];
  lengthCm: string;
  note: string;
};

export type CatchDetails = Pick<Catch, 'species' | 'weightKg' | 'lengthCm' | 'note'>;

/** Validated `CatchFormValues`. */
export type CatchInput = CatchDetails & EventTime & { rodId: string; photoIds: string[] };

/** An unsaved form, stored on the device so that it survives an app kill. */
export interface CatchDraft {
  target: CatchFormTarget;
  /** The values that the form first opened with. */
  initialValues: CatchFormValues;
  values: CatchFormValues;
  /** If true after a relaunch, the system may still hold the picker's result. */
  isPickerOpen: boolean;
}

/** Returns false for a bite or a catch, which already has a time. */
export function isNewEventTarget({ type }: CatchFormTarget): boolean {
  return type === 'rod' || type === 'session';
}
