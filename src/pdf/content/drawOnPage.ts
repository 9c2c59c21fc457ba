import type { PDFObject, PDFPage } from "@cantoo/pdf-lib";
import { getDisplayToPageMatrix } from "@/domain/pageCoordinates";
import { getElements, setEntry } from "@/pdf/objects/entries";
import { getPageGeometry } from "@/pdf/pages/getPageGeometry";
import { type Operation, parseOperations, replaceOperations } from "./parseOperations";
import { readContent } from "./readContent";

/** PDF syntax has no exponent notation. */
export function formatOperands(values: readonly number[]): string {
	return values.map((value) => Number(value.toFixed(5))).join(" ");
}

export function setPageContent({ doc, node }: PDFPage, content: string): void {
	setEntry(node, "Contents", [doc.context.register(doc.context.flateStream(content))]);
}

/** pdf-lib encloses existing content in one q and Q, which restores the graphics state only if the content's own match. */
export function balanceGraphicsState(page: PDFPage): void {
	const { context } = page.doc;
	const enclosingRefs: PDFObject[] = [
		context.getPushGraphicsStateContentStream(),
		context.getPopGraphicsStateContentStream(),
	];
	const ownStreams = getElements(page.node, "Contents").filter((ref) => !enclosingRefs.includes(ref));
	const content = readContent(context, ownStreams);
	const surplusRestores = new Map<Operation, string>();
	let depth = 0;
	for (const operation of parseOperations(content)) {
		if (operation.operator === "q") depth++;
		else if (operation.operator === "Q" && depth > 0) depth--;
		else if (operation.operator === "Q") surplusRestores.set(operation, "");
	}
	if (depth === 0 && surplusRestores.size === 0) return;
	setPageContent(page, `q\n${replaceOperations(content, surplusRestores)}${"\nQ".repeat(depth + 1)}`);
}

/** Draws operators, which are in user space, over the content of page. It parses that content, so call it once a page. */
export function drawInUserSpace(page: PDFPage, operators: string): void {
	balanceGraphicsState(page);
	const { context } = page.doc;
	page.node.addContentStream(context.register(context.flateStream(`q\n${operators}\nQ`)));
}

/** Like drawInUserSpace, for operators in display space. Text and images need a negative y scale there. */
export function drawInDisplaySpace(page: PDFPage, operators: string): void {
	drawInUserSpace(page, `${formatOperands(getDisplayToPageMatrix(getPageGeometry(page)))} cm\n${operators}`);
}
