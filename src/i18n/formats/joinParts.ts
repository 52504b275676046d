export const PART_SEPARATOR = ' · ';

/** Joins the non-empty `parts` with a middle dot: "Ronnie · Pink pop-up". */
export function joinParts(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(PART_SEPARATOR);
}
