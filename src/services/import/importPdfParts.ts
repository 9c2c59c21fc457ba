import { type DocumentRecord, normalizeTitle } from "@/domain/document";
import { getFileTitle } from "@/domain/import/getFileTitle";
import { type DocumentPart, formatPartRange, splitIntoParts } from "@/domain/import/splitIntoParts";
import type { JobContext } from "@/domain/job";
import { MAX_TITLE_LENGTH } from "@/domain/limits";
import { assemblePages } from "@/pdf/assemblePages";
import { loadPdf } from "@/pdf/loadPdf";
import type { AppServices } from "@/services/AppServices";
import { createDerivedDocument } from "@/services/pdf/createDerivedDocument";
import type { StagedFile } from "./stageFile";

function createPartTitle(fileName: string, part: DocumentPart): string {
	const suffix = ` (${formatPartRange(part)})`;
	const characters = [...normalizeTitle(getFileTitle(fileName))];
	return characters.slice(0, MAX_TITLE_LENGTH - suffix.length).join("") + suffix;
}

/** Imports a PDF that exceeds the page limit as several documents with its password. A failure leaves none of them. */
export async function importPdfParts(
	services: AppServices,
	{ file, password }: { file: StagedFile; password?: string },
	{ signal, reportProgress }: JobContext,
): Promise<DocumentRecord[]> {
	const { crypto, files } = services.platform;
	const pages = (await loadPdf(await files.readBytes(file.path), { crypto, password }, signal)).getPages();
	const documents: DocumentRecord[] = [];
	try {
		for (const part of splitIntoParts(pages.length)) {
			reportProgress(part.firstPageNumber - 1, pages.length);
			const pdf = await assemblePages(pages.slice(part.firstPageNumber - 1, part.lastPageNumber), signal);
			const document = await createDerivedDocument(
				services,
				{ title: createPartTitle(file.name, part), sourceDocumentIds: [], pdf, password, firstPendingPageIndex: 0 },
				{ signal, reportProgress },
			);
			documents.push(document);
			if (password) services.passwords.setPassword(document.id, password);
		}
	} catch (error) {
		for (const document of documents) await services.documents.removeDocument(document.id);
		throw error;
	}
	void services.pageTexts.storePendingTexts();
	return documents;
}
