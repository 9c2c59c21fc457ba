import { AppError } from "@/domain/AppError";
import type { JobContext } from "@/domain/job";
import { BYTES_PER_MEGABYTE, MIN_FREE_BYTES } from "@/domain/limits";
import type { Language } from "@/domain/translation/languages";
import {
	getTotalBytes,
	MANIFEST_FILE_NAME,
	type ModelFile,
	modelManifestSchema,
} from "@/domain/translation/modelManifest";
import { throwIfCancelled } from "@/lib/cancellation";
import type { DevicePlatform } from "@/platform/DevicePlatform";
import { readJsonFile } from "@/services/storage/readJsonFile";
import { runWithTemporaryFile } from "@/services/storage/temporaryFiles";
import { commitModel, getModelDirectory, getModelFilePath } from "./modelFiles";

function getFileUrl({ modelHost }: DevicePlatform, hostPath: string): string {
	if (modelHost.url === null) throw new AppError("modelUnavailable", "The build has no MODEL_HOST_URL");
	return `${modelHost.url}/${hostPath}`;
}

async function assertOnline({ fileTransfer }: DevicePlatform): Promise<void> {
	if (!(await fileTransfer.isOnline())) throw new AppError("modelOffline", "The device has no network connection");
}

async function assertSpaceForModel({ files }: DevicePlatform, sizeBytes: number): Promise<void> {
	const freeBytes = await files.getFreeBytes();
	const requiredBytes = sizeBytes + MIN_FREE_BYTES;
	if (freeBytes === null || freeBytes >= requiredBytes) return;
	throw new AppError("modelStorageLow", `freeBytes ${freeBytes} is less than requiredBytes ${requiredBytes}`, {
		values: { megabytes: Math.ceil((requiredBytes - freeBytes) / BYTES_PER_MEGABYTE) },
	});
}

async function assertHash({ crypto, files }: DevicePlatform, path: string, expectedSha256: string): Promise<void> {
	const digest = crypto.computeHash("sha256", await files.readBytes(path));
	const sha256 = Array.from(digest, (byte) => byte.toString(16).padStart(2, "0")).join("");
	if (sha256 !== expectedSha256) {
		throw new AppError("modelCorrupt", `path ${path} has sha256 ${sha256}, expected ${expectedSha256}`);
	}
}

function downloadFileList(platform: DevicePlatform, language: Language, signal: AbortSignal): Promise<ModelFile[]> {
	const url = getFileUrl(platform, MANIFEST_FILE_NAME);
	return runWithTemporaryFile(platform.files, MANIFEST_FILE_NAME, async (path) => {
		await platform.fileTransfer.downloadFile(url, path, { signal, onProgress: () => {} });
		const modelFiles = (await readJsonFile(platform.files, path, modelManifestSchema)).languages[language];
		if (!modelFiles) throw new AppError("modelUnavailable", `The manifest at url ${url} lacks language ${language}`);
		return modelFiles;
	});
}

/** Downloads, verifies and commits one language, or leaves no file of it. Progress and the result are in bytes. */
export async function downloadModel(
	platform: DevicePlatform,
	language: Language,
	{ signal, reportProgress }: JobContext,
): Promise<number> {
	await assertOnline(platform);
	try {
		const modelFiles = await downloadFileList(platform, language, signal);
		const totalBytes = getTotalBytes(modelFiles);
		await assertSpaceForModel(platform, totalBytes);
		for (const [index, file] of modelFiles.entries()) {
			const completedBytes = getTotalBytes(modelFiles.slice(0, index));
			const path = getModelFilePath(language, file);
			await platform.fileTransfer.downloadFile(getFileUrl(platform, file.path), path, {
				signal,
				onProgress: (receivedBytes) => reportProgress(completedBytes + receivedBytes, totalBytes),
			});
			await assertHash(platform, path, file.sha256);
			throwIfCancelled(signal);
		}
		await commitModel(platform.files, language, modelFiles);
		return totalBytes;
	} catch (error) {
		await platform.files.deletePath(getModelDirectory(language));
		throwIfCancelled(signal);
		if (error instanceof AppError) throw error;
		await assertOnline(platform);
		throw new AppError("modelDownloadFailed", `The download of language ${language} threw ${error}`, { cause: error });
	}
}
