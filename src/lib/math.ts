export function clampNumber(value: number, minimum: number, maximum: number): number {
	"worklet";
	return Math.min(Math.max(value, minimum), maximum);
}

export function sumNumbers(values: readonly number[]): number {
	"worklet";
	return values.reduce((sum, value) => sum + value, 0);
}

/** values must not be empty. */
export function getMean(values: readonly number[]): number {
	"worklet";
	return sumNumbers(values) / values.length;
}

/** Returns the upper median, or 0 when values is empty. */
export function getMedian(values: readonly number[]): number {
	"worklet";
	const sortedValues = [...values].sort((left, right) => left - right);
	return sortedValues[Math.floor(sortedValues.length / 2)] ?? 0;
}

/** Returns [0, 1, ..., count - 1]. */
export function createIndexes(count: number): number[] {
	"worklet";
	return Array.from({ length: count }, (_, index) => index);
}
