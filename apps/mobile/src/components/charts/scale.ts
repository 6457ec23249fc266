type Scale = {
  /** How far zero lies above the foot of the plot. */
  zero: number;
  /** How far a value lies above zero, or below it. */
  lengthOf: (value: number) => number;
};

/** Fits values of either sign, and zero, into `height` points. With nothing but zeros, zero is the foot. */
export function fitScale(values: readonly number[], height: number): Scale {
  const lowest = Math.min(0, ...values);
  const span = Math.max(0, ...values) - lowest || 1;
  return { zero: (Math.abs(lowest) / span) * height, lengthOf: (value) => (value / span) * height };
}
