import type { Capture, CaptureMode } from "@/domain/document";
import { addRotations, type Rotation } from "@/domain/geometry";
import type { TextAxis } from "@/domain/scan/findTextAxis";
import { inferTextRotation } from "@/domain/scan/inferTextRotation";
import { getCropRegion, getPagePixelSize, scaleToPixels } from "@/domain/scan/pageRegions";
import { encodePhotoRegion } from "@/imaging/encodePhotoRegion";
import { throwIfCancelled } from "@/lib/cancellation";
import type { DevicePlatform } from "@/platform/DevicePlatform";
import { runWithTemporaryFile } from "@/services/storage/temporaryFiles";
import { measureCapture } from "./measureCapture";
import { recognizePageText } from "./recognizePageText";

const PROBE_SIDE_PIXELS = 1400;

const CANDIDATE_ROTATIONS: Record<TextAxis, Rotation[]> = {
	horizontal: [180],
	vertical: [90, 270],
	unknown: [90, 270, 180],
};

/** Recognizes a reduced image of capture and returns the result of inferTextRotation. */
async function probeCapture(platform: DevicePlatform, capture: Capture, mode: CaptureMode): Promise<Rotation | null> {
	const { skia, files, worker } = platform;
	const crop = getCropRegion(capture, mode);
	const { width, height } = getPagePixelSize(crop, capture);
	const size = scaleToPixels(crop.size, Math.min(PROBE_SIDE_PIXELS, Math.max(width, height)));
	const photoBytes = await files.readBytes(capture.photoPath);
	const pageOptions = { size, mode, filter: "gray", encoding: "text" } as const;
	const { imageBytes } = await worker.runWorklet(encodePhotoRegion, skia, photoBytes, crop, pageOptions);
	return runWithTemporaryFile(files, "orientation.jpg", async (imagePath) => {
		await files.writeBytes(imagePath, imageBytes);
		const { ocrBlocks } = await recognizePageText(platform, { imagePath, imageSize: size, pageSize: crop.size });
		return inferTextRotation(ocrBlocks);
	});
}

/** Tries the other orientations that textAxis allows. Returns the rotation that makes the text readable, or else 0. */
export async function searchUprightRotation(
	platform: DevicePlatform,
	capture: Capture,
	{ mode, textAxis, signal }: { mode: CaptureMode; textAxis: TextAxis; signal?: AbortSignal },
): Promise<Rotation> {
	for (const candidate of CANDIDATE_ROTATIONS[textAxis]) {
		throwIfCancelled(signal);
		const rotatedCapture = { ...capture, rotation: addRotations(capture.rotation, candidate) };
		try {
			const remainingRotation = await probeCapture(platform, rotatedCapture, mode);
			if (remainingRotation !== null) return addRotations(candidate, remainingRotation);
		} catch {
			// A failing OCR engine must not cost the user the page, nor a timeout for each candidate.
			return 0;
		}
	}
	return 0;
}

/** Adds an automatic rotation to capture and keeps the gutter of a spread in position. */
export async function applyRotation(
	platform: DevicePlatform,
	capture: Capture,
	mode: CaptureMode,
	addedRotation: Rotation,
): Promise<Capture> {
	if (addedRotation === 0) return capture;
	const rotatedCapture = { ...capture, rotation: addRotations(capture.rotation, addedRotation) };
	if (mode !== "book") return rotatedCapture;
	if (addedRotation === 180) {
		return { ...rotatedCapture, gutterPosition: capture.gutterPosition === null ? null : 1 - capture.gutterPosition };
	}
	const { gutterPosition } = await measureCapture(platform, rotatedCapture, mode);
	return { ...rotatedCapture, gutterPosition };
}
