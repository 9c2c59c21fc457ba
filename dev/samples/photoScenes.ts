export type PhotoScene = {
	/** A file name in dev/samples/pages, without its extension. Null leaves the desk empty. */
	pageName: string | null;
	surface: "wood" | "slate";
	/** The page's width before rotation, as a fraction of the photo's width. */
	widthFraction: number;
	rotationDegrees: number;
	cornerRadiusPixels?: number;
	blurPixels?: number;
};

const ON_WOOD = { surface: "wood", widthFraction: 0.78, rotationDegrees: -2.5 } as const;
const ON_SLATE = { surface: "slate", widthFraction: 0.78, rotationDegrees: 2 } as const;
const TEXTBOOK = { ...ON_WOOD, widthFraction: 0.74 };
const ID_CARD = { ...ON_SLATE, cornerRadiusPixels: 24 };

/** The photos in dev/public/photos. "book" shows the rendered textbook pages, so it must follow them. */
export const PHOTO_SCENES: Record<string, PhotoScene> = {
	invoice: { ...ON_WOOD, pageName: "invoice" },
	"invoice-2": { ...ON_SLATE, pageName: "invoice-2" },
	receipt: { ...ON_WOOD, pageName: "receipt", widthFraction: 0.38, rotationDegrees: 4 },
	"contract-1": { ...ON_WOOD, pageName: "contract-1", rotationDegrees: 1.5 },
	"contract-2": { ...ON_WOOD, pageName: "contract-2" },
	letter: { ...ON_SLATE, pageName: "letter" },
	table: { ...ON_SLATE, pageName: "table", rotationDegrees: -1.5 },
	"business-card": { ...ON_WOOD, pageName: "business-card", rotationDegrees: -5 },
	"id-card-front": { ...ID_CARD, pageName: "id-card-front" },
	"id-card-back": { ...ID_CARD, pageName: "id-card-back", rotationDegrees: -3 },
	"textbook-1": { ...TEXTBOOK, pageName: "textbook-1" },
	"textbook-2": { ...TEXTBOOK, pageName: "textbook-2", rotationDegrees: 1 },
	"textbook-3": { ...TEXTBOOK, pageName: "textbook-3" },
	book: { ...ON_WOOD, pageName: "book", widthFraction: 0.9, rotationDegrees: -1 },
	whiteboard: { ...ON_SLATE, pageName: "whiteboard", widthFraction: 0.86, rotationDegrees: 1 },
	notice: { ...ON_WOOD, pageName: "notice" },
	sideways: { ...ON_WOOD, pageName: "notice", widthFraction: 0.6, rotationDegrees: 92 },
	blurred: { ...ON_WOOD, pageName: "notice", blurPixels: 6 },
	"empty-desk": { ...ON_WOOD, pageName: null },
};
