import { subDays } from "date-fns/subDays";
import type { DocumentRecord } from "@/domain/document";
import { createId } from "@/lib/createId";
import type { AppServices } from "@/services/AppServices";
import { storeScanExtraction } from "@/services/extraction/automaticExtraction";
import { composeCardPage } from "@/services/scan/composeCardPage";
import { createScanWriter } from "@/services/scan/createScanWriter";
import { getTemporaryDirectory } from "@/services/storage/temporaryFiles";
import { importSamplePage } from "./importSamplePage";
import { SAMPLE_DOCUMENTS, type SampleDocument, type SampleName } from "./sampleDocuments";

const ALL_SAMPLE_NAMES = Object.keys(SAMPLE_DOCUMENTS) as SampleName[];

/** The repository always stores the current time, so this changes its cached record and has it commit that record. */
async function backdateDocument({ documents }: AppServices, documentId: string, ageDays: number): Promise<void> {
	const date = subDays(documents.getDocument(documentId).createdAt, ageDays).toISOString();
	await documents.runExclusively(async () =>
		documents.store.setState((state) => ({
			documents: state.documents.map((record) =>
				record.id === documentId ? { ...record, createdAt: date, updatedAt: date } : record,
			),
		})),
	);
	await documents.updateDocument(documentId, {});
}

async function createSampleDocument(services: AppServices, sample: SampleDocument): Promise<DocumentRecord> {
	const { documents, platform } = services;
	const { title, scanMode, pageNames, ageDays } = sample;
	const id = createId();
	const directory = getTemporaryDirectory(id);
	const isTwoSidedCard = scanMode === "card" && pageNames.length === 2;
	try {
		const importedPages = await Promise.all(
			pageNames.map((pageName, index) =>
				importSamplePage(platform, { pageName, directory, isBackSide: isTwoSidedCard && index === 1 }),
			),
		);
		const pages = isTwoSidedCard ? [await composeCardPage(platform, importedPages, directory)] : importedPages;
		await documents.createDocument(
			{ id, title, scanMode },
			createScanWriter(platform, pages, new AbortController().signal),
		);
	} finally {
		await platform.files.deletePath(directory);
	}
	await storeScanExtraction(services, documents.getDocument(id), { keepsTitle: true });
	await backdateDocument(services, id, ageDays);
	return documents.getDocument(id);
}

/** Adds the samples as scanned documents without running OCR, and returns them. A title in the library is not added again. */
export function loadSampleDocuments(
	services: AppServices,
	names: readonly SampleName[] = ALL_SAMPLE_NAMES,
): Promise<DocumentRecord[]> {
	const { documents } = services.documents.store.getState();
	const samples = names.map((name) => SAMPLE_DOCUMENTS[name]);
	return Promise.all(
		samples.map(
			(sample) => documents.find(({ title }) => title === sample.title) ?? createSampleDocument(services, sample),
		),
	);
}
