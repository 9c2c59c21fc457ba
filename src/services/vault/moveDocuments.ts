import type { JobContext } from "@/domain/job";
import { deleteDocument } from "@/services/documents/deleteDocument";
import { copyDocumentFiles, type DocumentLocation } from "./copyDocumentFiles";
import { deleteUnencryptedCopies } from "./deleteUnencryptedCopies";
import { createPlaintextStreams } from "./FileStreams";
import type { VaultSession } from "./VaultSession";

export type DocumentMove = { target: "vault" | "library"; documentIds: readonly string[] };

async function copyDocument(
	source: DocumentLocation,
	target: DocumentLocation,
	documentId: string,
	context: JobContext,
): Promise<void> {
	const document = source.services.documents.getDocument(documentId);
	const { documents: targetDocuments } = target.services;
	// An earlier attempt can have committed its copy and then failed partway through deleting the source.
	const existingCopy = targetDocuments.findDocument(documentId);
	if (existingCopy && existingCopy.revision >= document.revision) return;
	if (existingCopy) await targetDocuments.removeDocument(documentId);
	await targetDocuments.insertDocument(document, () => copyDocumentFiles(source, target, documentId, context));
}

/**
 * Copies, verifies, commits, then deletes each document. A repeated call skips those that have moved.
 * The calling job must not list the documents, because this cancels and awaits the jobs that do.
 */
export async function moveDocuments(session: VaultSession, move: DocumentMove, context: JobContext): Promise<void> {
	const library = { services: session.library, streams: createPlaintextStreams(session.library.platform.files) };
	const vault = { services: session.services, streams: session.cipher };
	const [source, target] = move.target === "vault" ? [library, vault] : [vault, library];
	const deleteSource = move.target === "vault" ? deleteUnencryptedCopies : deleteDocument;
	const { documents, jobs } = source.services;
	await documents.verifyDocuments(move.documentIds);

	for (const [index, documentId] of move.documentIds.entries()) {
		if (!documents.findDocument(documentId)) continue;
		const reportProgress = (completedCount: number, totalCount: number): void =>
			context.reportProgress(index + completedCount / totalCount, move.documentIds.length);
		await jobs.cancelDocumentJobs(documentId);
		await documents.runExclusively(() => copyDocument(source, target, documentId, { ...context, reportProgress }));
		await deleteSource(source.services, documentId);
	}
}
