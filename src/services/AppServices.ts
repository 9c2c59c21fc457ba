import type { DevicePlatform } from "@/platform/DevicePlatform";
import { DocumentRepository } from "./documents/DocumentRepository";
import { createDocumentIndex } from "./documents/documentIndex";
import { JobRunner } from "./jobs/JobRunner";
import { DraftRepository } from "./scan/DraftRepository";
import { LightingCache } from "./scan/LightingCache";

/** The stateful objects of one App instance. A use case is a function that takes this object first. */
export type AppServices = {
	documents: DocumentRepository;
	drafts: DraftRepository;
	jobs: JobRunner;
	lightingCache: LightingCache;
	platform: DevicePlatform;
};

export function createServices(platform: DevicePlatform): AppServices {
	const documentIndex = createDocumentIndex(platform.keyValueStores, platform.appInfo.version);
	return {
		documents: new DocumentRepository(platform.files, documentIndex),
		drafts: new DraftRepository(platform.files),
		jobs: new JobRunner(platform),
		lightingCache: new LightingCache(),
		platform,
	};
}
