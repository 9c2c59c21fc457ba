import type { Capture, CaptureMode } from "@/domain/document";
import type { Size } from "@/domain/geometry";
import { encodeBilevelPng } from "@/domain/scan/bilevelPng";
import type { EncodedPage, PageEncoding } from "@/imaging/encodePageImage";
import { createId } from "@/lib/createId";
import type { DevicePlatform } from "@/platform/DevicePlatform";
import type { FileStorage } from "@/platform/FileStorage";
import { runWithTemporaryFile } from "@/services/storage/temporaryFiles";
import { EMPTY_PAGE_TEXT, recognizePageText, type StoredPageText } from "./recognizePageText";

/** A page has 1 bit per pixel if all of its captures use the B/W filter. */
export function selectPageEncoding(captures: readonly Capture[], mode: CaptureMode): PageEncoding {
	if (captures.every((capture) => capture.filter === "bw")) return "bilevel";
	return mode === "card" || captures[0].filter === "original" ? "photo" : "text";
}

export async function writePageImages(
	files: FileStorage,
	directory: string,
	{ encoding, size, imageBytes, thumbnailBytes }: EncodedPage,
): Promise<{ imagePath: string; thumbnailPath: string }> {
	const isBilevel = encoding === "bilevel";
	const imagePath = `${directory}/${createId()}.${isBilevel ? "png" : "jpg"}`;
	const thumbnailPath = `${directory}/${createId()}.jpg`;
	await files.writeBytes(imagePath, isBilevel ? await encodeBilevelPng(imageBytes, size) : imageBytes);
	await files.writeBytes(thumbnailPath, thumbnailBytes);
	return { imagePath, thumbnailPath };
}

/** Returns the text of page, which is stored at imagePath, or no text if the engine fails. pageSize is in PDF points. */
export function recognizeEncodedPage(
	platform: DevicePlatform,
	{ size, recognitionBytes }: EncodedPage,
	{ imagePath, pageSize }: { imagePath: string; pageSize: Size },
): Promise<StoredPageText> {
	const recognizeFile = (path: string): Promise<StoredPageText> =>
		recognizePageText(platform, { imagePath: path, imageSize: size, pageSize }).catch(() => EMPTY_PAGE_TEXT);
	if (!recognitionBytes) return recognizeFile(imagePath);
	return runWithTemporaryFile(platform.files, "recognition.jpg", async (temporaryPath) => {
		await platform.files.writeBytes(temporaryPath, recognitionBytes);
		return recognizeFile(temporaryPath);
	});
}
