import type { PDFDocument } from "@cantoo/pdf-lib";
import type { DocumentRecord } from "@/domain/document";
import type { JobContext } from "@/domain/job";
import type { PageNumberOptions } from "@/domain/stamps/layOutPageNumber";
import { flattenPdf } from "@/pdf/flattenPdf";
import { removeMetadata } from "@/pdf/removeMetadata";
import { addPageNumbers } from "@/pdf/stampPages";
import type { AppServices } from "@/services/AppServices";
import { createDerivedDocument, type DerivedDocumentInput } from "@/services/pdf/createDerivedDocument";
import { loadDocumentPdf } from "@/services/pdf/loadDocumentPdf";
import { readKnownTexts } from "./readKnownTexts";
import type { ToolInput } from "./ToolInput";

type CopyInput = ToolInput & Pick<DerivedDocumentInput, "password"> & { editPdf?: (pdf: PDFDocument) => Promise<void> };

/** Stores a copy that has the same pages and text. */
export async function createEditedCopy(
	services: AppServices,
	{ documentId, editPdf, ...input }: CopyInput,
	context: JobContext,
): Promise<DocumentRecord> {
	const pdf = await loadDocumentPdf(services, documentId, context.signal);
	await editPdf?.(pdf);
	const pageTexts = await readKnownTexts(services, documentId);
	return createDerivedDocument(services, { ...input, sourceDocumentIds: [documentId], pdf, pageTexts }, context);
}

export async function numberPages(
	services: AppServices,
	{ options, ...input }: ToolInput & { options: PageNumberOptions },
	context: JobContext,
): Promise<DocumentRecord> {
	const fontBytes = await services.platform.assets.readPdfFont();
	const editPdf = (pdf: PDFDocument): Promise<void> => addPageNumbers(pdf, options, fontBytes, context);
	return createEditedCopy(services, { ...input, editPdf }, context);
}

export async function flattenDocument(
	services: AppServices,
	input: ToolInput,
	context: JobContext,
): Promise<DocumentRecord> {
	const fontBytes = await services.platform.assets.readPdfFont();
	return createEditedCopy(
		services,
		{ ...input, editPdf: (pdf) => flattenPdf(pdf, fontBytes, context.signal) },
		context,
	);
}

export function removeDocumentMetadata(
	services: AppServices,
	input: ToolInput,
	context: JobContext,
): Promise<DocumentRecord> {
	return createEditedCopy(services, { ...input, editPdf: (pdf) => removeMetadata(pdf, context.signal) }, context);
}

/** Stores a copy that password protects, or an unprotected one if password is null. */
export function copyWithPassword(
	services: AppServices,
	input: ToolInput & { password: string | null },
	context: JobContext,
): Promise<DocumentRecord> {
	return createEditedCopy(services, input, context);
}
