import {
	createPageFingerprint,
	FINGERPRINT_SIZE,
	isSamePage,
	type PageFingerprint,
} from "@/domain/autoCapture/pageFingerprint";
import type { FrameSample } from "@/domain/autoCapture/trackPage";
import type { Capture } from "@/domain/document";
import type { Corners, Point } from "@/domain/geometry";
import { convertToGray } from "@/domain/scan/GrayImage";
import { isPageBlurred } from "@/domain/scan/isPageBlurred";
import type { SkiaApi } from "@/imaging/SkiaApi";
import { decodeImage, runAndDispose } from "@/imaging/skiaImages";
import { readRegionPixels } from "@/imaging/warpPage";
import type { DevicePlatform } from "@/platform/DevicePlatform";
import { detectPage } from "./detectPage";

type AnalysisOptions = {
	/** False skips the analysis of the page's content, which only auto-capture needs. */
	isAutoCaptureOn: boolean;
	/** The draft's newest capture. Its page counts as captured. */
	lastCapture?: Capture;
};

/** Judges the page at the frame's own resolution, because scaling changes the steepness of edges. */
function isPageSharp(skia: SkiaApi, frameBytes: Uint8Array, corners: Corners): boolean {
	"worklet";
	return runAndDispose(decodeImage(skia, frameBytes), (image) => {
		const getEdgeLength = (start: Point, end: Point): number =>
			Math.ceil(Math.hypot((end.x - start.x) * image.width(), (end.y - start.y) * image.height()));
		const size = { width: getEdgeLength(corners[0], corners[1]), height: getEdgeLength(corners[0], corners[3]) };
		return !isPageBlurred(convertToGray(readRegionPixels(skia, { image, corners }, size)));
	});
}

function fingerprintPage(skia: SkiaApi, imageBytes: Uint8Array, corners: Corners): PageFingerprint {
	"worklet";
	return runAndDispose(decodeImage(skia, imageBytes), (image) =>
		createPageFingerprint(readRegionPixels(skia, { image, corners }, FINGERPRINT_SIZE)),
	);
}

/** Finds the page in consecutive preview frames and compares it with the previous frame and the last captured page. */
export class FrameAnalyzer {
	private latestFrame: PageFingerprint | undefined;
	private capturedFrame: PageFingerprint | undefined;
	private capturedPhoto: { captureId: string; fingerprint: PageFingerprint } | undefined;

	constructor(private readonly platform: Pick<DevicePlatform, "files" | "skia" | "worker">) {}

	async analyzeFrame(frameBytes: Uint8Array, { isAutoCaptureOn, lastCapture }: AnalysisOptions): Promise<FrameSample> {
		const { skia, worker } = this.platform;
		const timeMs = Date.now();
		const corners = await detectPage(this.platform, frameBytes, "preview");
		if (!corners || !isAutoCaptureOn) {
			this.latestFrame = undefined;
			return { timeMs, corners, content: null };
		}
		const fingerprint = await worker.runWorklet(fingerprintPage, skia, frameBytes, corners);
		const matchesFingerprint = async (other: PageFingerprint | undefined): Promise<boolean> =>
			other !== undefined && worker.runWorklet(isSamePage, fingerprint, other);
		const content = {
			isSharp: await worker.runWorklet(isPageSharp, skia, frameBytes, corners),
			matchesPreviousSample: await matchesFingerprint(this.latestFrame),
			matchesCapturedPage:
				(await matchesFingerprint(this.capturedFrame)) ||
				(await matchesFingerprint(await this.getPhotoFingerprint(lastCapture))),
		};
		this.latestFrame = fingerprint;
		return { timeMs, corners, content };
	}

	/** Counts the page in the latest frame as captured. Later frames resemble it more closely than they do the photo. */
	markFrameCaptured(): void {
		this.capturedFrame = this.latestFrame;
	}

	clearCapturedFrame(): void {
		this.capturedFrame = undefined;
	}

	private async getPhotoFingerprint(capture: Capture | undefined): Promise<PageFingerprint | undefined> {
		if (!capture?.detectedCorners) return undefined;
		if (capture.id !== this.capturedPhoto?.captureId) {
			const { files, skia, worker } = this.platform;
			const photoBytes = await files.readBytes(capture.photoPath);
			const fingerprint = await worker.runWorklet(fingerprintPage, skia, photoBytes, capture.detectedCorners);
			this.capturedPhoto = { captureId: capture.id, fingerprint };
		}
		return this.capturedPhoto.fingerprint;
	}
}
