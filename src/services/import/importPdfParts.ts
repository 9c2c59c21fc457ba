import { type DocumentRecord, normalizeTitle } from "@/domain/document";
import { fitTitle } from "@/domain/fitTitle";
import { getFileTitle } from "@/domain/import/getFileTitle";
import { type DocumentPart, formatPartRange, splitIntoParts } from "@/domain/import/splitIntoParts";
import type { JobContext } from "@/domain/job";
import { assemblePages } from "@/pdf/assemblePages";
import { loadPdf } from "@/pdf/loadPdf";
import type { AppServices } from "@/services/AppServices";
import { createDerivedDocument } from "@/services/pdf/createDerivedDocument";
import type { StagedFile } from "./stageFile";

function createPartTitle(fileName: string, part: DocumentPart): string {
	return fitTitle(normalizeTitle(getFileTitle(fileName)), (title) => `${title} (${formatPartRange(part)})`);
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
		await Promise.allSettled([services.documents.removeDocuments(documents.map(({ id }) => id))]);
		throw error;
	}
	void services.pageTexts.storePendingTexts();
	return documents;
}
