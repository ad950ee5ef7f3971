/** `prefixKey('main', 'backingAngle')` is `mainBackingAngle`. */
export function prefixKey(side: string, key: string): string {
  return side + key.charAt(0).toUpperCase() + key.slice(1);
}

export type SideValues<Side extends string, Values> = {
  [Key in keyof Values & string as `${Side}${Capitalize<Key>}`]: Values[Key];
};

/** Renames one side's values to that side's output keys. */
export function prefixValues<Side extends string, Values extends object>(
  side: Side,
  values: Values,
): SideValues<Side, Values> {
  const entries = Object.entries(values).map(([key, value]) => [prefixKey(side, key), value]);
  return Object.fromEntries(entries) as SideValues<Side, Values>;
}
