/**
 * Returns the fields of `edited` that are not identical to those of `original`. Saving only these
 * keeps values that a form rounds, and changes that were synced while it was open.
 */
export function pickEditedFields<Fields extends object>(
  original: Fields,
  edited: Fields,
): Partial<Fields> {
  const editedFields: Partial<Fields> = {};
  for (const key in edited) {
    if (edited[key] !== original[key]) editedFields[key] = edited[key];
  }
  return editedFields;
}

export function hasEditedFields<Fields extends object>(original: Fields, edited: Fields): boolean {
  return Object.keys(pickEditedFields(original, edited)).length > 0;
}
