import { z } from "zod";
import { cornersSchema, rotationSchema, sizeSchema } from "./geometry";
import { MAX_TITLE_LENGTH } from "./limits";
import { ocrBlockSchema } from "./ocr";

export const captureModeSchema = z.enum(["document", "card", "invoice", "table", "book", "whiteboard"]);
export type CaptureMode = z.infer<typeof captureModeSchema>;

const scanModeSchema = z.enum([...captureModeSchema.options, "import"]);
export type ScanMode = z.infer<typeof scanModeSchema>;

export const pageFilterSchema = z.enum(["original", "enhance", "gray", "bw"]);
export type PageFilter = z.infer<typeof pageFilterSchema>;

/** "auto" recovers the proportions from the photo; any other value overrides them and sets the physical size. */
export const paperFormatSchema = z.enum(["auto", "a4", "a5", "letter", "card"]);
export type PaperFormat = z.infer<typeof paperFormatSchema>;

/** A source photo and the edits that turn it into a page image. Edits never change the photo. */
export const captureSchema = z.object({
	id: z.uuid(),
	photoPath: z.string(),
	/** In pixels. */
	photoSize: sizeSchema,
	/** Normalized to the range 0 to 1 of the photo. */
	corners: cornersSchema,
	/** The automatic crop, or null if the detector found no page. */
	detectedCorners: cornersSchema.nullable(),
	filter: pageFilterSchema,
	/** Applied after cropping. */
	rotation: rotationSchema,
	/** True after the user rotated the page, which turns automatic orientation off. */
	isRotationManual: z.boolean(),
	paperFormat: paperFormatSchema,
	isBlurred: z.boolean(),
	/** Book mode: where the rotated crop splits into two pages, as a fraction of its width. Null for a single page. */
	gutterPosition: z.number().gt(0).lt(1).nullable(),
	/** Card mode: shares a page with the preceding capture. */
	isBackSide: z.boolean(),
});
export type Capture = z.infer<typeof captureSchema>;

export const pageSchema = z.object({
	id: z.uuid(),
	documentId: z.uuid(),
	index: z.int().nonnegative(),
	/** The page as displayed, after /CropBox and /Rotate, in PDF points. */
	size: sizeSchema,
	/** Null when the page is rendered from the PDF on demand. */
	imagePath: z.string().nullable(),
	thumbnailPath: z.string().nullable(),
	/** One for a scan, two for a card with both sides, none for an import. Both pages of a spread hold the same one. */
	captures: z.array(captureSchema),
	/** Unicode NFC, in reading order. */
	ocrText: z.string(),
	/** Boxes use the coordinate space of size. */
	ocrBlocks: z.array(ocrBlockSchema),
	/** True if the text is only in the PDF: a long import has not been read yet, or the document is protected. */
	isTextPending: z.boolean().optional(),
});
export type Page = z.infer<typeof pageSchema>;

/** A document's metadata. Paths are relative to the storage root. Recognized text is stored in separate files. */
export const documentSchema = z.object({
	id: z.uuid(),
	/** Increases with each commit and appears in the metadata file's name. */
	revision: z.int().positive(),
	title: z.string(),
	createdAt: z.iso.datetime(),
	updatedAt: z.iso.datetime(),
	scanMode: scanModeSchema,
	pageCount: z.int().positive(),
	sizeBytes: z.int().nonnegative(),
	searchable: z.boolean(),
	passwordProtected: z.boolean(),
	/** True if a page has isTextPending. */
	isTextPending: z.boolean().optional(),
	/** The document has no category if this is absent or names a deleted one. */
	categoryId: z.uuid().optional(),
	isPinned: z.boolean().optional(),
	sourceDocumentIds: z.array(z.uuid()),
	pdfPath: z.string(),
	pagesPath: z.string(),
	/** The folded text of all pages, separated by form feeds. */
	searchTextPath: z.string(),
	/** Absent if no fields were extracted from the document. */
	extractionPath: z.string().optional(),
	thumbnailPath: z.string().nullable(),
});
export type DocumentRecord = z.infer<typeof documentSchema>;

export const PAGE_SEPARATOR = "\f";

/** Returns title in NFC, on one line, limited to MAX_TITLE_LENGTH code points. */
export function normalizeTitle(title: string): string {
	const singleLineTitle = title.normalize("NFC").replace(/\s+/g, " ").trim();
	return [...singleLineTitle].slice(0, MAX_TITLE_LENGTH).join("");
}
