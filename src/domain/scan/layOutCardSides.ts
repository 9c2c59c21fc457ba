import { fitSize, type Rect, type Size } from "@/domain/geometry";
import { sumNumbers } from "@/lib/math";
import { PAPER_SIZES } from "./paperSizes";

const GAP_POINTS = 36;

/** Stacks the sides of a card in the centre of an A4 page. A side shrinks only if it does not fit. All in PDF points. */
export function layOutCardSides(sideSizes: readonly Size[]): Rect[] {
	const page = PAPER_SIZES.a4;
	const totalGap = GAP_POINTS * (sideSizes.length - 1);
	const maxHeight = (page.height - totalGap) / sideSizes.length;
	const sizes = sideSizes.map((size) =>
		fitSize(size, { width: Math.min(size.width, page.width), height: Math.min(size.height, maxHeight) }),
	);
	const heights = sizes.map((size) => size.height);
	const top = (page.height - sumNumbers(heights) - totalGap) / 2;
	return sizes.map(({ width, height }, index) => ({
		x: (page.width - width) / 2,
		y: top + sumNumbers(heights.slice(0, index)) + GAP_POINTS * index,
		w: width,
		h: height,
	}));
}
