const TWIPS_PER_POINT = 20;
const EMUS_PER_POINT = 12_700;
const PIXELS_PER_POINT = 96 / 72;

export function convertToTwips(points: number): number {
	return Math.round(points * TWIPS_PER_POINT);
}

export function convertToEmus(points: number): number {
	return Math.round(points * EMUS_PER_POINT);
}

export function convertToHalfPoints(points: number): number {
	return Math.round(points * 2);
}

export function convertToPixels(points: number): number {
	return Math.round(points * PIXELS_PER_POINT);
}
