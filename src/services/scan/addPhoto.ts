import { AppError } from "@/domain/AppError";
import type { Capture, CaptureMode } from "@/domain/document";
import type { Size } from "@/domain/geometry";
import { assertPageCount } from "@/domain/limits";
import { countPages, createCapture } from "@/domain/scan/captures";
import { sliceCorners } from "@/domain/scan/homography";
import { createId } from "@/lib/createId";
import type { DevicePlatform } from "@/platform/DevicePlatform";
import type { AppServices } from "@/services/AppServices";
import { assertFreeSpace } from "@/services/storage/assertFreeSpace";
import { detectPage } from "./detectPage";
import { getDraftDirectory } from "./draftFiles";
import { measureCapture } from "./measureCapture";
import { applyRotation, searchUprightRotation } from "./orientCapture";

/** Gives 200 dpi for an A4 page that spans three quarters of the photo. */
const MAX_PHOTO_SIDE_PIXELS = 3200;
/** The crop stays just inside the detected outline, whose pixels are partly desk. */
const TRIMMED_OUTLINE = { x: 0.003, y: 0.003, w: 0.994, h: 0.994 };

type PhotoOptions = {
	/** Retake: the new capture takes the index, filter and card side of this capture. */
	replacedCaptureId?: string;
	/** Card mode: the photo shows the back of the preceding capture. */
	isBackSide?: boolean;
};

export async function importPhoto(platform: DevicePlatform, sourceUri: string, photoPath: string): Promise<Size> {
	await assertFreeSpace(platform.files);
	try {
		return await platform.fileTransfer.importPhoto(sourceUri, photoPath, MAX_PHOTO_SIDE_PIXELS);
	} catch (cause) {
		await assertFreeSpace(platform.files);
		throw new AppError("photoUnreadable", `Cannot import sourceUri to photoPath ${photoPath}`, { cause });
	}
}

/** Only a sideways page is worth a wait for OCR here. Saving detects an upside-down page from the text that it reads. */
async function analyzeCapture(platform: DevicePlatform, capture: Capture, mode: CaptureMode): Promise<Capture> {
	const { textAxis, ...measurements } = await measureCapture(platform, capture, mode);
	const rotation = textAxis === "vertical" ? await searchUprightRotation(platform, capture, { mode, textAxis }) : 0;
	return applyRotation(platform, { ...capture, ...measurements }, mode, rotation);
}

function insertCapture(captures: readonly Capture[], capture: Capture, replacedCaptureId?: string): Capture[] {
	if (!captures.some(({ id }) => id === replacedCaptureId)) return [...captures, capture];
	return captures.map((current) =>
		current.id === replacedCaptureId ? { ...capture, filter: current.filter, isBackSide: current.isBackSide } : current,
	);
}

/** Stores the photo at sourceUri in the draft with an automatic crop. A failure leaves the draft unchanged. */
export async function addPhoto(
	{ platform, drafts }: AppServices,
	draftId: string,
	sourceUri: string,
	{ replacedCaptureId, isBackSide = false }: PhotoOptions = {},
): Promise<Capture> {
	const { captures, mode } = drafts.getDraft(draftId);
	if (!replacedCaptureId && !isBackSide) assertPageCount(countPages(captures, mode) + 1);
	const id = createId();
	const photoPath = `${getDraftDirectory(draftId)}/${id}.jpg`;
	try {
		const photoSize = await importPhoto(platform, sourceUri, photoPath);
		const photoBytes = await platform.files.readBytes(photoPath);
		const outline = await detectPage(platform, photoBytes, "final");
		const detectedCorners = outline && sliceCorners(outline, TRIMMED_OUTLINE);
		const croppedCapture = { ...createCapture({ id, photoPath, photoSize, detectedCorners }), isBackSide };
		const capture = await analyzeCapture(platform, croppedCapture, mode);
		assertPageCount(countPages(insertCapture(drafts.getDraft(draftId).captures, capture, replacedCaptureId), mode));
		await drafts.updateDraft(draftId, (draft) => ({
			captures: insertCapture(draft.captures, capture, replacedCaptureId),
		}));
		return capture;
	} catch (error) {
		await platform.files.deletePath(photoPath);
		throw error;
	}
}
