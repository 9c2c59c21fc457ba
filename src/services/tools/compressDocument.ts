import type { DocumentRecord } from "@/domain/document";
import type { JobContext } from "@/domain/job";
import type { CompressionLevel, CompressionOptions } from "@/pdf/compression/compressImages";
import { compressPdf } from "@/pdf/compressPdf";
import type { AppServices } from "@/services/AppServices";
import { storePdfDocument } from "@/services/pdf/storePdfDocument";
import { runWithTemporaryFile } from "@/services/storage/temporaryFiles";
import { readKnownTexts } from "./readKnownTexts";
import type { ToolInput } from "./ToolInput";

const MAX_SIZE_RATIO = 0.99;

export function getCompressionOptions(
	{ pdfReader, platform }: AppServices,
	level: CompressionLevel,
): CompressionOptions {
	return { level, crypto: platform.crypto, reencodeImage: (...parameters) => pdfReader.reencodeImage(...parameters) };
}

/** Stores a smaller copy of the document. Returns null, and stores nothing, if it would not be at least 1% smaller. */
export async function compressDocument(
	services: AppServices,
	{ documentId, title, level }: ToolInput & { level: CompressionLevel },
	context: JobContext,
): Promise<DocumentRecord | null> {
	const { files } = services.platform;
	const source = services.documents.getDocument(documentId);
	const password = services.passwords.getPassword(source);
	const options = { ...getCompressionOptions(services, level), password };
	const bytes = await compressPdf(await files.readBytes(source.pdfPath), options, context);
	if (bytes.length > MAX_SIZE_RATIO * source.sizeBytes) return null;
	const pageTexts = await readKnownTexts(services, documentId);
	// createDerivedDocument would encrypt a protected result again, which can make it larger.
	const document = await runWithTemporaryFile(files, "compressed.pdf", async (temporaryPath) => {
		await files.writeBytes(temporaryPath, bytes);
		const fields = { title, scanMode: source.scanMode, sourceDocumentIds: [documentId] };
		return storePdfDocument(services, { ...fields, temporaryPath, password, pageTexts }, context);
	});
	if (password) services.passwords.setPassword(document.id, password);
	return document;
}
