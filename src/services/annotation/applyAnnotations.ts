import type { Annotation } from "@/domain/annotation/Annotation";
import { getTextMarkBlocks } from "@/domain/annotation/textLayout";
import type { DocumentRecord } from "@/domain/document";
import type { JobContext } from "@/domain/job";
import { getReadingOrderText } from "@/domain/layout/getReadingOrderText";
import { assertMarksUncovered } from "@/domain/redaction/assertMarksUncovered";
import { maskRedactedTerms } from "@/domain/redaction/redactedTerms";
import { writeAnnotations } from "@/pdf/annotation/writeAnnotations";
import { removeRedactedTerms } from "@/pdf/redaction/removeRedactedTerms";
import { replacePagesWithImages } from "@/pdf/replacePagesWithImages";
import { savePdfToBytes } from "@/pdf/savePdf";
import type { AppServices } from "@/services/AppServices";
import { createDerivedDocument, type DerivedDocumentInput } from "@/services/pdf/createDerivedDocument";
import { loadDocumentPdf } from "@/services/pdf/loadDocumentPdf";
import type { StoredPageText } from "@/services/scan/recognizePageText";
import { readKnownTexts } from "@/services/tools/readKnownTexts";
import type { ToolInput } from "@/services/tools/ToolInput";
import { deleteAnnotationDraft } from "./annotationDrafts";
import { redactPages } from "./redactPages";
import { verifyRedaction } from "./verifyRedaction";

type AnnotationInput = ToolInput & { annotations: readonly Annotation[] };
type Output = Pick<DerivedDocumentInput, "pdf" | "title"> & { pageTexts: (StoredPageText | null)[] };

async function createMarkedOutput(
	services: AppServices,
	{ documentId, title, annotations }: AnnotationInput,
	{ signal }: JobContext,
): Promise<Output> {
	const pdf = await loadDocumentPdf(services, documentId, signal);
	await writeAnnotations(pdf, annotations, await services.platform.assets.readPdfFont(), signal);
	return { pdf, title, pageTexts: await readKnownTexts(services, documentId) };
}

async function createRedactedOutput(
	services: AppServices,
	{ documentId, title, annotations }: AnnotationInput,
	context: JobContext,
): Promise<Output> {
	const { signal } = context;
	const { assets, crypto } = services.platform;
	assertMarksUncovered(annotations);
	const source = await loadDocumentPdf(services, documentId, signal);
	const { replacements, pageTexts, terms } = await redactPages(services, { documentId, source, annotations }, context);
	const fontBytes = await assets.readPdfFont();
	const pdf = await replacePagesWithImages(source, replacements, fontBytes, signal);
	await writeAnnotations(pdf, annotations, fontBytes, signal);
	await removeRedactedTerms(pdf, terms, signal);
	const bytes = await savePdfToBytes(pdf, { crypto }, signal);
	await verifyRedaction(services, { bytes, annotations, terms }, signal);
	return { pdf: bytes, title: maskRedactedTerms(title, terms), pageTexts };
}

function addTypedText(pageText: StoredPageText, pageIndex: number, annotations: readonly Annotation[]): StoredPageText {
	const typedBlocks = annotations.flatMap((annotation) =>
		annotation.kind === "text" && annotation.page === pageIndex ? getTextMarkBlocks(annotation) : [],
	);
	// A page that has no text stays empty, so that it is still offered for recognition.
	if (typedBlocks.length === 0 || pageText.ocrText === "") return pageText;
	const ocrBlocks = [...pageText.ocrBlocks, ...typedBlocks];
	return { ocrBlocks, ocrText: getReadingOrderText(ocrBlocks) };
}

/** Stores a new document with annotations, and deletes the source's draft. A redacted one is verified before it is stored. */
export async function applyAnnotations(
	services: AppServices,
	input: AnnotationInput,
	context: JobContext,
): Promise<DocumentRecord> {
	const { documentId, annotations } = input;
	const createOutput = annotations.some(({ kind }) => kind === "redact") ? createRedactedOutput : createMarkedOutput;
	const output = await createOutput(services, input, context);
	const pageTexts = output.pageTexts.map(
		(pageText, pageIndex) => pageText && addTypedText(pageText, pageIndex, annotations),
	);
	const document = await createDerivedDocument(
		services,
		{ ...output, pageTexts, sourceDocumentIds: [documentId] },
		context,
	);
	// The new document exists, so a draft that cannot be deleted must not fail the job.
	await Promise.allSettled([deleteAnnotationDraft(services, documentId)]);
	return document;
}
