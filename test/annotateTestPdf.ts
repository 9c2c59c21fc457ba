import type { Annotation } from "@/domain/annotation/Annotation";
import type { Page } from "@/domain/document";
import { applyAnnotations } from "@/services/annotation/applyAnnotations";
import { importPdf } from "@/services/import/importPdf";
import { readDocumentPages } from "@/services/pdf/readDocumentPages";
import { createTestServices, type TestServices } from "./createTestServices";
import { JOB_CONTEXT } from "./importTestPdf";

type CreateAnnotations = (pages: Page[], services: TestServices) => Annotation[] | Promise<Annotation[]>;

export async function importPdfBytes(services: TestServices, bytes: Uint8Array, password?: string) {
	const file = services.platform.fileTransfer.addExternalFile("Source.pdf", bytes);
	const { id } = await importPdf(services, { file, password }, JOB_CONTEXT);
	return readDocumentPages(services, id);
}

export async function applyTestAnnotations(services: TestServices, annotations: Annotation[], title = "Result") {
	const document = await applyAnnotations(
		services,
		{ documentId: annotations[0].documentId, title, annotations },
		JOB_CONTEXT,
	);
	return { document, bytes: await services.platform.files.readBytes(document.pdfPath) };
}

/** Imports sourceBytes, applies annotations to it and returns the new document with its PDF. */
export async function annotateTestPdf(
	sourceBytes: Uint8Array,
	createAnnotations: CreateAnnotations,
	options: { title?: string; password?: string } = {},
) {
	const services = await createTestServices();
	const annotations = await createAnnotations(await importPdfBytes(services, sourceBytes, options.password), services);
	return { services, annotations, ...(await applyTestAnnotations(services, annotations, options.title)) };
}
