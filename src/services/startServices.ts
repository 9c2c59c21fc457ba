import { yieldToEventLoop } from "@/lib/cancellation";
import type { AppServices } from "./AppServices";
import { recoverDrafts } from "./scan/recoverDrafts";
import { deleteUncommittedSignatures } from "./signatures/signatureFiles";
import { TEMPORARY_DIRECTORY } from "./storage/temporaryFiles";

/** Recovers from an interrupted previous run. Screens render from the cached index meanwhile. */
export async function startServices(services: AppServices): Promise<void> {
	const { files, fileTransfer } = services.platform;
	// A file that cannot be deleted now is retried at the next launch and must not block the library.
	await Promise.allSettled([
		files.deletePath(TEMPORARY_DIRECTORY),
		fileTransfer.clearSystemCache(),
		services.translationModels.loadModels(),
		deleteUncommittedSignatures(files),
	]);
	// Without its categories, the library still lists every document.
	await Promise.allSettled([services.categories.loadCategories()]);
	await services.documents.reconcileIndex();
	await recoverDrafts(services);
	void services.pageTexts.storePendingTexts();
	// After a failure here, a document is still verified before its next change.
	yieldToEventLoop()
		.then(() => services.documents.verifyDocuments())
		.catch(() => undefined);
}
