import { layOutPhoto, type PhotoPageFormat } from "@/domain/conversion/layOutPhoto";
import type { Capture, DocumentRecord } from "@/domain/document";
import type { JobContext } from "@/domain/job";
import { assertPageCount } from "@/domain/limits";
import { createCapture } from "@/domain/scan/captures";
import { encodeImagesOnPage } from "@/imaging/encodeImagesOnPage";
import { yieldToEventLoop } from "@/lib/cancellation";
import { createId } from "@/lib/createId";
import type { DevicePlatform } from "@/platform/DevicePlatform";
import type { AppServices } from "@/services/AppServices";
import { storeImportExtraction } from "@/services/extraction/automaticExtraction";
import { importPhoto } from "@/services/scan/addPhoto";
import type { ScannedPage } from "@/services/scan/checkpointFiles";
import { createScanWriter } from "@/services/scan/createScanWriter";
import { recognizeEncodedPage, writePageImages } from "@/services/scan/pageImageFiles";
import { assertFreeSpace } from "@/services/storage/assertFreeSpace";
import { runWithTemporaryFile } from "@/services/storage/temporaryFiles";

type PhotoConversion = { title: string; photos: readonly Capture[]; pageFormat: PhotoPageFormat };

/** Copies a picked photo into directory, which the caller deletes. */
export async function stagePhoto({ platform }: AppServices, sourceUri: string, directory: string): Promise<Capture> {
	const id = createId();
	const photoPath = `${directory}/${id}.jpg`;
	const photoSize = await importPhoto(platform, sourceUri, photoPath);
	return { ...createCapture({ id, photoPath, photoSize, detectedCorners: null }), filter: "original" };
}

async function createPhotoPage(
	platform: DevicePlatform,
	photo: Capture,
	pageFormat: PhotoPageFormat,
	outputDirectory: string,
): Promise<ScannedPage> {
	const { files, skia, worker } = platform;
	const { pageSize, rect } = layOutPhoto(photo.photoSize, pageFormat);
	const imageBytes = await files.readBytes(photo.photoPath);
	const encodedPage = await worker.runWorklet(encodeImagesOnPage, skia, [{ imageBytes, rect }], {
		pageSize,
		pixelsPerPoint: photo.photoSize.width / rect.w,
		encoding: "photo",
	});
	const paths = await writePageImages(files, outputDirectory, encodedPage);
	const text = await recognizeEncodedPage(platform, encodedPage, { imagePath: paths.imagePath, pageSize });
	// Without captures the page is not offered for Edit scan, which would stretch the photo over the margins.
	return { ...paths, ...text, size: pageSize, captures: [] };
}

/** Creates a searchable document with one page per photo, neither cropped nor filtered. */
export async function convertPhotos(
	services: AppServices,
	{ title, photos, pageFormat }: PhotoConversion,
	{ signal, reportProgress }: JobContext,
): Promise<DocumentRecord> {
	const { documents, platform } = services;
	assertPageCount(photos.length);
	const document = await runWithTemporaryFile(platform.files, "pages", async (outputDirectory) => {
		const pages: ScannedPage[] = [];
		for (const photo of photos) {
			reportProgress(pages.length, photos.length);
			await yieldToEventLoop(signal);
			await assertFreeSpace(platform.files);
			pages.push(await createPhotoPage(platform, photo, pageFormat, outputDirectory));
		}
		return documents.createDocument({ title, scanMode: "import" }, createScanWriter(platform, pages, signal));
	});
	return storeImportExtraction(services, document);
}
