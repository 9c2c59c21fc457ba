import type { DocumentRecord } from "@/domain/document";
import type { JobContext } from "@/domain/job";
import type { CompressionLevel, CompressionOptions } from "@/pdf/compression/compressImages";
import { compressPdf } from "@/pdf/compressPdf";
import type { AppServices } from "@/services/AppServices";
import { storePdfDocument } from "@/services/pdf/storePdfDocument";
import { runWithTemporaryFile } from "@/services/storage/temporaryFiles";
import { readKnownTexts } from "./readKnownTexts";
import type { ToolInput } from "./ToolInput";

export function getCompressionOptions(
	{ pdfReader, platform }: AppServices,
	level: CompressionLevel,
): CompressionOptions {
	return { level, crypto: platform.crypto, reencodeImage: (...parameters) => pdfReader.reencodeImage(...parameters) };
}

/** Stores a copy that is smaller than the document, or has the same bytes. */
export async function compressDocument(
	services: AppServices,
	{ documentId, title, level }: ToolInput & { level: CompressionLevel },
	context: JobContext,
): Promise<DocumentRecord> {
	const { files } = services.platform;
	const source = services.documents.getDocument(documentId);
	const password = services.passwords.getPassword(source);
	const options = { ...getCompressionOptions(services, level), password };
	const pageTexts = await readKnownTexts(services, documentId);
	// createDerivedDocument would encrypt a protected result again, which can make it larger.
	const document = await runWithTemporaryFile(files, "compressed.pdf", async (temporaryPath) => {
		await files.writeBytes(temporaryPath, await compressPdf(await files.readBytes(source.pdfPath), options, context));
		const fields = { title, scanMode: source.scanMode, sourceDocumentIds: [documentId] };
		return storePdfDocument(services, { ...fields, temporaryPath, password, pageTexts }, context);
	});
	if (password) services.passwords.setPassword(document.id, password);
	return document;
}
