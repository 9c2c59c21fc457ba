/** A page inside scan brackets, as SVG attributes. The app icons are generated from the same values. */
export const LOGO_GEOMETRY = {
	viewBox: "0 0 64 64",
	brackets: {
		d: "M4 18v-6a8 8 0 0 1 8-8h6M46 4h6a8 8 0 0 1 8 8v6M60 46v6a8 8 0 0 1-8 8h-6M18 60h-6a8 8 0 0 1-8-8v-6",
		strokeWidth: 4.5,
	},
	page: { x: 18, y: 14, width: 28, height: 36, rx: 4 },
	textLines: { d: "M25 24h8M25 32h14M25 40h14", strokeWidth: 3 },
};
