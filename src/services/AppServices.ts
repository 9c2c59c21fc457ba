import type { DevicePlatform } from "@/platform/DevicePlatform";
import { CategoryRepository } from "./categories/CategoryRepository";
import { DocumentRepository } from "./documents/DocumentRepository";
import { createDocumentIndex } from "./documents/documentIndex";
import { ExtractionCache } from "./extraction/ExtractionCache";
import { JobRunner } from "./jobs/JobRunner";
import { FileKeyCache } from "./pdf/FileKeyCache";
import { OpenPdfCache } from "./pdf/OpenPdfCache";
import { PageImageCache } from "./pdf/PageImageCache";
import { PageTextLoader } from "./pdf/PageTextLoader";
import { PasswordStore } from "./pdf/PasswordStore";
import { PdfReader } from "./sandbox/PdfReader";
import { Sandbox } from "./sandbox/Sandbox";
import { DraftRepository } from "./scan/DraftRepository";
import { LightingCache } from "./scan/LightingCache";
import { SearchTextCache } from "./search/SearchTextCache";
import { assertEngineSupported } from "./translation/assertEngineSupported";
import { BergamotTranslator } from "./translation/BergamotTranslator";
import { ModelRepository } from "./translation/ModelRepository";
import type { Translator } from "./translation/Translator";

/** The stateful objects of one App instance. A use case is a function that takes this object first. */
export type AppServices = {
	categories: CategoryRepository;
	documents: DocumentRepository;
	drafts: DraftRepository;
	extractions: ExtractionCache;
	fileKeys: FileKeyCache;
	jobs: JobRunner;
	lightingCache: LightingCache;
	openPdfs: OpenPdfCache;
	pageImages: PageImageCache;
	pageTexts: PageTextLoader;
	passwords: PasswordStore;
	pdfReader: PdfReader;
	platform: DevicePlatform;
	sandbox: Sandbox;
	searchTexts: SearchTextCache;
	translationModels: ModelRepository;
	translator: Translator;
};

/** The vault passes the library's services as sharedServices, because only one sandbox page can be open. */
export function createServices(
	platform: DevicePlatform,
	sharedServices?: Pick<AppServices, "pdfReader" | "sandbox">,
): AppServices {
	const documentIndex = createDocumentIndex(platform.keyValueStores, platform.appInfo.version);
	const documents = new DocumentRepository(platform.files, documentIndex);
	const sandbox = sharedServices?.sandbox ?? new Sandbox(platform.sandboxHost, platform.lifecycle);
	const pdfReader = sharedServices?.pdfReader ?? new PdfReader(sandbox);
	const passwords = new PasswordStore(documents, platform.lifecycle);
	const openPdfs = new OpenPdfCache(platform.files, pdfReader, passwords);
	const translationModels = new ModelRepository(platform, (signal) => assertEngineSupported(sandbox, signal));
	return {
		categories: new CategoryRepository(platform.files),
		drafts: new DraftRepository(platform.files),
		documents,
		extractions: new ExtractionCache(platform.files, documents),
		fileKeys: new FileKeyCache(platform, passwords),
		jobs: new JobRunner(platform),
		lightingCache: new LightingCache(),
		openPdfs,
		pageImages: new PageImageCache({ base64: platform.sandboxHost.base64, documents, openPdfs, passwords }),
		pageTexts: new PageTextLoader(documents, openPdfs, passwords),
		passwords,
		pdfReader,
		platform,
		sandbox,
		searchTexts: new SearchTextCache(platform.files, documents),
		translationModels,
		translator: new BergamotTranslator(platform.files, sandbox, translationModels),
	};
}
