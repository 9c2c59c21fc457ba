import type { DocumentRecord } from "@/domain/document";
import type { JobContext } from "@/domain/job";
import { PAPER_SIZES } from "@/domain/scan/paperSizes";
import { createFileName } from "@/domain/text/createFileName";
import { createTranslationHtml } from "@/domain/translation/createTranslationHtml";
import type { Language } from "@/domain/translation/languages";
import { getTranslatedText, type TranslationPage } from "@/domain/translation/TranslationPage";
import type { PageSetup } from "@/platform/HtmlPrinter";
import type { AppServices } from "@/services/AppServices";
import { runWithTimeout } from "@/services/jobs/runWithTimeout";
import { createDerivedDocument } from "@/services/pdf/createDerivedDocument";
import { assertFreeSpace } from "@/services/storage/assertFreeSpace";
import { createTemporaryPath, runWithTemporaryFile } from "@/services/storage/temporaryFiles";
import type { ToolInput } from "@/services/tools/ToolInput";

const A4_PAGE_SETUP: PageSetup = { ...PAPER_SIZES.a4, margin: 56 };
const PRINT_TIMEOUT_MS = 180_000;

export type TranslationOutput = ToolInput & { language: Language; pages: readonly TranslationPage[] };

/** Opens the share sheet with a UTF-8 text file. */
export async function shareTranslationText(
	{ platform }: AppServices,
	{ documentId, title, pages }: TranslationOutput,
): Promise<void> {
	const path = createTemporaryPath(createFileName(title, "txt"), documentId);
	await assertFreeSpace(platform.files);
	await platform.files.writeText(path, `${getTranslatedText(pages)}\n`);
	await platform.share.shareFile({ path, mimeType: "text/plain" });
}

/** Creates a document that is typeset in the system's fonts. It has the source's password, if any. */
export async function saveTranslationPdf(
	services: AppServices,
	{ documentId, title, language, pages }: TranslationOutput,
	context: JobContext,
): Promise<DocumentRecord> {
	const { files, htmlPrinter, lifecycle } = services.platform;
	const html = createTranslationHtml(pages, language);
	const pdf = await runWithTemporaryFile(files, "translation.pdf", async (path) => {
		await runWithTimeout(lifecycle, PRINT_TIMEOUT_MS, () => htmlPrinter.printToPdf(html, A4_PAGE_SETUP, path));
		return files.readBytes(path);
	});
	return createDerivedDocument(services, { title, pdf, sourceDocumentIds: [documentId], scanMode: "import" }, context);
}
