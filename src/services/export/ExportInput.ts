import type { Page } from "@/domain/document";
import type { ExportFormat } from "@/domain/export/ExportFormat";
import type { LayoutOptions } from "@/domain/layout/LayoutElement";

/** In the user's language. Tables are numbered after their name. */
type SheetNames = { table: string; text: string };

export type ExportInput = {
	documentId: string;
	format: ExportFormat;
	/** In output order. Must not be empty. */
	pageIndexes: readonly number[];
	/** The file name as typed, without its extension. */
	name: string;
	sheetNames: SheetNames;
	/** Runs OCR first on the selected pages that have no text. Only text formats use it. */
	recognizesText?: boolean;
	/** Decrypts a protected PDF, as a printer requires. No other format has a password. */
	removesPassword?: boolean;
};

/** The selected pages with their text. */
export type TextSource = Pick<ExportInput, "name" | "sheetNames"> & {
	pages: readonly Page[];
	layoutOptions: LayoutOptions;
};
