export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getMean(values: readonly number[]): number | null {
  return values.length === 0 ? null : getSum(values) / values.length;
}

export function getMedian(values: readonly number[]): number | null {
  const sortedValues = [...values].sort((a, b) => a - b);
  const middleIndex = (sortedValues.length - 1) / 2;
  return getMean(sortedValues.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1));
}

/** Population standard deviation over the mean; null with fewer than 2 values or a zero mean. */
export function getCoefficientOfVariation(values: readonly number[]): number | null {
  const mean = getMean(values);
  if (values.length < 2 || !mean) return null;
  const variance = getSum(values.map((value) => (value - mean) ** 2)) / values.length;
  return Math.sqrt(variance) / mean;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
