/** Returns the fields of `after` that differ from `before`, so that a PATCH keeps others' edits. */
export function pickChangedFields<Fields extends object>(
  before: Fields,
  after: Fields,
): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(after).filter(([field, value]) => before[field as keyof Fields] !== value),
  ) as Partial<Fields>;
}
