/** Pair a radius with `borderCurve: 'continuous'`, except for circles. */
export const radii = { small: 8, field: 12, card: 16, sheet: 32, capsule: 999 } as const;
