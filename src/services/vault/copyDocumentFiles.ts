import { AppError } from "@/domain/AppError";
import type { JobContext } from "@/domain/job";
import { throwIfCancelled } from "@/lib/cancellation";
import { sumNumbers } from "@/lib/math";
import type { CryptoProvider } from "@/platform/CryptoProvider";
import type { FileStorage } from "@/platform/FileStorage";
import type { AppServices } from "@/services/AppServices";
import { getDocumentDirectory } from "@/services/documents/documentFiles";
import { computeDigest } from "@/services/storage/computeDigest";
import { CHUNK_BYTES, type PlaintextSource } from "./FileCipher";
import type { FileStreams } from "./FileStreams";

/** Each source byte is read once to copy it and once to verify the copy. */
const READ_PASS_COUNT = 2;
/** Each report renders the progress sheet, and a large document has thousands of chunks. */
const MAX_PROGRESS_REPORT_COUNT = 50;

/** The library or the vault. */
export type DocumentLocation = { services: AppServices; streams: FileStreams };

async function listFilesRecursively(files: FileStorage, directory: string): Promise<string[]> {
	const paths: string[] = [];
	for (const { name, isDirectory } of await files.listDirectory(directory)) {
		const path = `${directory}/${name}`;
		paths.push(...(isDirectory ? await listFilesRecursively(files, path) : [path]));
	}
	return paths;
}

async function areSourcesEqual(
	crypto: CryptoProvider,
	left: PlaintextSource,
	right: PlaintextSource,
): Promise<boolean> {
	const readDigest = async (source: PlaintextSource, offset: number): Promise<string> =>
		computeDigest(crypto, await source.readRange(offset, CHUNK_BYTES));
	for (let offset = 0; offset < left.sizeBytes; offset += CHUNK_BYTES) {
		if ((await readDigest(left, offset)) !== (await readDigest(right, offset))) return false;
	}
	return left.sizeBytes === right.sizeBytes;
}

/** Copies every file in the document's directory except its metadata, which is the commit, and reads each copy back. */
export async function copyDocumentFiles(
	source: DocumentLocation,
	target: DocumentLocation,
	documentId: string,
	{ signal, reportProgress }: JobContext,
): Promise<void> {
	const { crypto, files } = source.services.platform;
	const directory = getDocumentDirectory(documentId);
	const allPaths = await listFilesRecursively(files, directory);
	const paths = allPaths.filter((path) => !path.startsWith(`${directory}/metadata`));
	const sourceFiles: PlaintextSource[] = [];
	for (const path of paths) sourceFiles.push(await source.streams.openFile(path));

	const totalBytes = READ_PASS_COUNT * sumNumbers(sourceFiles.map((file) => file.sizeBytes));
	let completedBytes = 0;
	let reportedBytes = 0;

	function addProgress(byteCount: number): void {
		completedBytes += byteCount;
		if (completedBytes - reportedBytes < totalBytes / MAX_PROGRESS_REPORT_COUNT) return;
		reportedBytes = completedBytes;
		reportProgress(completedBytes, totalBytes);
	}

	function trackReads({ sizeBytes, readRange }: PlaintextSource): PlaintextSource {
		return {
			sizeBytes,
			readRange: async (offset, byteCount) => {
				throwIfCancelled(signal);
				const bytes = await readRange(offset, byteCount);
				addProgress(bytes.length);
				return bytes;
			},
		};
	}

	for (const [index, path] of paths.entries()) {
		const sourceFile = trackReads(sourceFiles[index]);
		await target.streams.writeFile(path, sourceFile);
		if (!(await areSourcesEqual(crypto, sourceFile, await target.streams.openFile(path)))) {
			throw new AppError("vaultCopyMismatch", `The copy of path ${path} differs from its source`);
		}
	}
}
