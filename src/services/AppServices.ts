import type { DevicePlatform } from "@/platform/DevicePlatform";
import { DocumentRepository } from "./documents/DocumentRepository";
import { createDocumentIndex } from "./documents/documentIndex";
import { JobRunner } from "./jobs/JobRunner";
import { PdfReader } from "./sandbox/PdfReader";
import { Sandbox } from "./sandbox/Sandbox";
import { DraftRepository } from "./scan/DraftRepository";
import { LightingCache } from "./scan/LightingCache";
import { SearchTextCache } from "./search/SearchTextCache";

/** The stateful objects of one App instance. A use case is a function that takes this object first. */
export type AppServices = {
	documents: DocumentRepository;
	drafts: DraftRepository;
	jobs: JobRunner;
	lightingCache: LightingCache;
	pdfReader: PdfReader;
	platform: DevicePlatform;
	sandbox: Sandbox;
	searchTexts: SearchTextCache;
};

export function createServices(platform: DevicePlatform): AppServices {
	const documentIndex = createDocumentIndex(platform.keyValueStores, platform.appInfo.version);
	const documents = new DocumentRepository(platform.files, documentIndex);
	const sandbox = new Sandbox(platform.sandboxHost, platform.lifecycle);
	return {
		drafts: new DraftRepository(platform.files),
		documents,
		jobs: new JobRunner(platform),
		lightingCache: new LightingCache(),
		pdfReader: new PdfReader(sandbox),
		platform,
		sandbox,
		searchTexts: new SearchTextCache(platform.files, documents),
	};
}
