import type { PDFPage } from "@cantoo/pdf-lib";
import type { Rect } from "@/domain/geometry";
import { mapDisplayRectToPage } from "@/domain/pageCoordinates";
import { deleteEntries, setEntry } from "./objects/entries";
import { getPageGeometry } from "./pages/getPageGeometry";

/** Makes cropRect, in display space, the visible area of page. The content outside it stays in the file. */
export function hidePageMargins(page: PDFPage, cropRect: Rect): void {
	const box = mapDisplayRectToPage(cropRect, getPageGeometry(page));
	// Some viewers and printers ignore /CropBox.
	for (const key of ["MediaBox", "CropBox"]) setEntry(page.node, key, box);
	deleteEntries(page.node, ["ArtBox", "BleedBox", "TrimBox", "Thumb"]);
}
