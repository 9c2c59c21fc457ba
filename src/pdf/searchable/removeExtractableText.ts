import {
	PDFDict,
	type PDFName,
	type PDFPage,
	PDFRawStream,
	type PDFRef,
	PDFStream,
	typedArrayFor,
} from "@cantoo/pdf-lib";
import { setPageContent } from "@/pdf/content/drawOnPage";
import { type Operation, parseOperations, replaceOperations } from "@/pdf/content/parseOperations";
import { findNames, readContent, readPageContent } from "@/pdf/content/readContent";
import { getDictionary, getName, setEntry } from "@/pdf/objects/entries";
import { setStreamContents } from "@/pdf/objects/streams";
import { findTextOperations } from "./findTextOperations";
import { canMaskFont, maskFont } from "./maskFont";

// Other pages can share a page's fonts, forms and resource dictionaries, so each is copied before it changes.

type Drawing = { content: string; resources: PDFDict };

function cloneCategory(resources: PDFDict, key: string): PDFDict {
	const category = getDictionary(resources, key)?.clone() ?? resources.context.obj({});
	setEntry(resources, key, category);
	return category;
}

/** Masks the entries of fonts that operations use, and returns replacements for the text that a mask does not cover. */
function maskText(operations: readonly Operation[], fonts: PDFDict): Map<Operation, string> {
	const replacements = new Map<Operation, string>();
	const operandsByFont = new Map<PDFName, string[]>();
	for (const { operation, fontName, isRemovable } of findTextOperations(operations)) {
		const font = fontName && fonts.lookup(fontName);
		if (isRemovable) {
			replacements.set(operation, "");
		} else if (fontName && font instanceof PDFDict && canMaskFont(font)) {
			if (!operandsByFont.has(fontName)) operandsByFont.set(fontName, []);
			operandsByFont.get(fontName)?.push(operation.operands);
		} else {
			replacements.set(operation, `/Span <</ActualText ( )>> BDC ${operation.operands}${operation.operator} EMC`);
		}
	}
	for (const [name, operands] of operandsByFont) fonts.set(name, maskFont(fonts.lookup(name, PDFDict), operands));
	for (const operation of operations) {
		if (operation.operator !== "BDC" || !operation.operands.includes("/ActualText")) continue;
		replacements.set(operation, `${operation.operands.replace("/ActualText", "/Alt")}BDC`);
	}
	return replacements;
}

function rewriteForm(form: PDFStream, inheritedResources: PDFDict, rewrittenForms: Map<PDFStream, PDFRef>): PDFRef {
	const existingRef = rewrittenForms.get(form);
	if (existingRef) return existingRef;
	const { context } = form.dict;
	const copy = PDFRawStream.of(form.dict.clone(), form.getContents());
	const copyRef = context.register(copy);
	rewrittenForms.set(form, copyRef);
	const content = readContent(context, [form]);
	const drawing = rewriteDrawing(
		{ content, resources: getDictionary(form.dict, "Resources") ?? inheritedResources },
		rewrittenForms,
	);
	if (drawing.content !== content) setStreamContents(copy, typedArrayFor(drawing.content));
	setEntry(copy.dict, "Resources", drawing.resources);
	return copyRef;
}

function rewriteDrawing(drawing: Drawing, rewrittenForms: Map<PDFStream, PDFRef>): Drawing {
	const operations = [...parseOperations(drawing.content)];
	const resources = drawing.resources.clone();
	const externalObjects = cloneCategory(resources, "XObject");
	const drawnNames = operations.flatMap(({ operator, operands }) => (operator === "Do" ? findNames(operands) : []));
	for (const name of new Set(drawnNames)) {
		const object = externalObjects.lookup(name);
		if (object instanceof PDFStream && getName(object.dict, "Subtype") === "Form") {
			externalObjects.set(name, rewriteForm(object, drawing.resources, rewrittenForms));
		}
	}
	const replacements = maskText(operations, cloneCategory(resources, "Font"));
	return { content: replaceOperations(drawing.content, replacements), resources };
}

/**
 * Removes the invisible text of page, and makes its visible text extract as spaces. The page looks the same.
 * rewrittenForms caches the copies of forms across the pages of one document.
 */
export function removeExtractableText(page: PDFPage, rewrittenForms: Map<PDFStream, PDFRef>): void {
	const resources = getDictionary(page.node, "Resources");
	if (!resources) return;
	const content = readPageContent(page);
	const drawing = rewriteDrawing({ content, resources }, rewrittenForms);
	if (drawing.content !== content) setPageContent(page, drawing.content);
	setEntry(page.node, "Resources", drawing.resources);
}
