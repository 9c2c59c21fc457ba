import type { DocumentRecord } from "@/domain/document";
import type { JobContext } from "@/domain/job";
import { PAPER_SIZES } from "@/domain/scan/paperSizes";
import { createFileName } from "@/domain/text/createFileName";
import { createTranslationHtml } from "@/domain/translation/createTranslationHtml";
import type { Language } from "@/domain/translation/languages";
import { getTranslatedText, type TranslationPage } from "@/domain/translation/TranslationPage";
import type { PageSetup } from "@/platform/HtmlPrinter";
import type { AppServices } from "@/services/AppServices";
import { sendExportedFile } from "@/services/export/deliverFile";
import { createDerivedDocument } from "@/services/pdf/createDerivedDocument";
import { printHtml } from "@/services/pdf/printHtml";
import { assertFreeSpace } from "@/services/storage/assertFreeSpace";
import { createTemporaryPath } from "@/services/storage/temporaryFiles";
import type { ToolInput } from "@/services/tools/ToolInput";

const A4_PAGE_SETUP: PageSetup = { ...PAPER_SIZES.a4, margin: 56 };

export type TranslationOutput = ToolInput & { language: Language; pages: readonly TranslationPage[] };

/** Opens the share sheet with a UTF-8 text file. */
export async function shareTranslationText(
	services: AppServices,
	{ documentId, title, pages }: TranslationOutput,
): Promise<void> {
	const { documents, platform } = services;
	const path = createTemporaryPath(createFileName(title, "txt"), documentId);
	await assertFreeSpace(platform.files);
	await platform.files.writeText(path, `${getTranslatedText(pages)}\n`);
	const isUnprotectedCopy = documents.getDocument(documentId).passwordProtected;
	await sendExportedFile(services, { path, mimeType: "text/plain", isUnprotectedCopy }, "share");
}

/** Creates a document that is typeset in the system's fonts. It has the source's password, if any. */
export async function saveTranslationPdf(
	services: AppServices,
	{ documentId, title, language, pages }: TranslationOutput,
	context: JobContext,
): Promise<DocumentRecord> {
	const pdf = await printHtml(services.platform, createTranslationHtml(pages, language), A4_PAGE_SETUP);
	return createDerivedDocument(services, { title, pdf, sourceDocumentIds: [documentId], scanMode: "import" }, context);
}
