"worklet";

/** Maps a non-negative value to the range 0 to 1, with halfValue at 0.5, so that no single large value dominates. */
export function saturateValue(value: number, halfValue: number): number {
	return value / (value + halfValue);
}
