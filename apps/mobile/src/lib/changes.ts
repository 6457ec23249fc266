/** The fields of `after` that differ from `before`: what an edit sends. */
export function changesOf<Fields extends object>(before: object, after: Fields): Partial<Fields> {
  const was = new Map<string, unknown>(Object.entries(before));
  return Object.fromEntries(
    Object.entries(after).filter(([name, value]) => value !== was.get(name)),
  ) as Partial<Fields>;
}
