import { degrees, type PDFPage } from "@cantoo/pdf-lib";
import { addRotations, type Rotation } from "@/domain/geometry";
import { getPageGeometry } from "./pages/getPageGeometry";

/** Turns page clockwise from its current orientation. */
export function rotatePage(page: PDFPage, rotation: Rotation): void {
	page.setRotation(degrees(addRotations(getPageGeometry(page).rotation, rotation)));
}
