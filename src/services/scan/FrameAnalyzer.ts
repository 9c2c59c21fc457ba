import {
	createPageFingerprint,
	FINGERPRINT_SIZE,
	isSamePage,
	type PageFingerprint,
} from "@/domain/autoCapture/pageFingerprint";
import type { FrameSample } from "@/domain/autoCapture/trackPage";
import type { Capture } from "@/domain/document";
import type { Corners, Point, Size } from "@/domain/geometry";
import type { RgbaImage } from "@/domain/RgbaImage";
import { convertToGray } from "@/domain/scan/GrayImage";
import { isPageBlurred } from "@/domain/scan/isPageBlurred";
import type { SkiaApi } from "@/imaging/SkiaApi";
import { decodeImage, readRgbaImage, runAndDispose } from "@/imaging/skiaImages";
import { type ImageRegion, warpPage } from "@/imaging/warpPage";
import type { DevicePlatform } from "@/platform/DevicePlatform";
import { detectPage } from "./detectPage";

type AnalysisOptions = {
	/** False skips the analysis of the page's content, which only auto-capture needs. */
	isAutoCaptureOn: boolean;
	/** The draft's newest capture. Its page counts as captured. */
	lastCapture?: Capture;
};

function rectifyPage(skia: SkiaApi, region: ImageRegion, size: Size): RgbaImage {
	return runAndDispose(warpPage(skia, region, size), readRgbaImage);
}

/** Judges the page at the frame's own resolution, because scaling changes the steepness of edges. */
function isRegionSharp(skia: SkiaApi, region: ImageRegion): boolean {
	const { image, corners } = region;
	const getEdgeLength = (start: Point, end: Point): number =>
		Math.ceil(Math.hypot((end.x - start.x) * image.width(), (end.y - start.y) * image.height()));
	const size = { width: getEdgeLength(corners[0], corners[1]), height: getEdgeLength(corners[0], corners[3]) };
	return !isPageBlurred(convertToGray(rectifyPage(skia, region, size)));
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
		const fingerprint = await this.createFingerprint(frameBytes, corners);
		const matchesFingerprint = async (other: PageFingerprint | undefined): Promise<boolean> =>
			other !== undefined && worker.runWorklet(isSamePage, fingerprint, other);
		const content = {
			isSharp: runAndDispose(decodeImage(skia, frameBytes), (image) => isRegionSharp(skia, { image, corners })),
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
			const photoBytes = await this.platform.files.readBytes(capture.photoPath);
			const fingerprint = await this.createFingerprint(photoBytes, capture.detectedCorners);
			this.capturedPhoto = { captureId: capture.id, fingerprint };
		}
		return this.capturedPhoto.fingerprint;
	}

	private createFingerprint(imageBytes: Uint8Array, corners: Corners): Promise<PageFingerprint> {
		const { skia, worker } = this.platform;
		const page = runAndDispose(decodeImage(skia, imageBytes), (image) =>
			rectifyPage(skia, { image, corners }, FINGERPRINT_SIZE),
		);
		return worker.runWorklet(createPageFingerprint, page);
	}
}
