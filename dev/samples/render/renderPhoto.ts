import type { Page } from "@playwright/test";
import { type Corners, cornersSchema, type Size } from "@/domain/geometry";
import type { PhotoScene } from "../photoScenes";
import { createJpegUrl } from "./jpegImages";

export const PHOTO_VIEWPORT = { width: 900, height: 1200 };
export const PHOTO_PIXEL_RATIO = 2;
const CAMERA_TILT = "perspective(1900px) translateY(-14px) rotateX(9deg) rotateY(-3deg)";
const JPEG_QUALITY = 68;

export type Photo = { jpeg: Buffer; photoSize: Size; corners: Corners };

async function measureCorners(tab: Page): Promise<Corners> {
	const points = await tab.locator("#sheet i").evaluateAll((markers) =>
		markers.map((marker) => {
			const { x, y } = marker.getBoundingClientRect();
			return { x: x / window.innerWidth, y: y / window.innerHeight };
		}),
	);
	return cornersSchema.parse(points);
}

function setAttribute(tab: Page, selector: string, name: string, value: string): Promise<void> {
	return tab
		.locator(selector)
		.evaluate((element, attribute) => element.setAttribute(attribute.name, attribute.value), { name, value });
}

/** tab must show photo.html. Without pageJpeg the desk is empty. */
export async function renderPhoto(tab: Page, scene: PhotoScene, pageJpeg?: Buffer): Promise<Photo> {
	const { surface, widthFraction, rotationDegrees, cornerRadiusPixels = 0, blurPixels } = scene;
	const sheetStyle = `width: ${widthFraction * 100}%; --radius: ${cornerRadiusPixels}px;
		transform: ${CAMERA_TILT} rotate(${rotationDegrees}deg)`;
	await setAttribute(tab, "body", "class", surface);
	await setAttribute(tab, "body", "style", blurPixels ? `filter: blur(${blurPixels}px)` : "");
	await setAttribute(tab, "#sheet", "style", pageJpeg ? sheetStyle : "display: none");
	if (pageJpeg) {
		await setAttribute(tab, "img", "src", createJpegUrl(pageJpeg));
		await tab.locator("img").evaluate((image: HTMLImageElement) => image.decode());
	}
	return {
		jpeg: await tab.screenshot({ type: "jpeg", quality: JPEG_QUALITY }),
		photoSize: { width: PHOTO_VIEWPORT.width * PHOTO_PIXEL_RATIO, height: PHOTO_VIEWPORT.height * PHOTO_PIXEL_RATIO },
		corners: await measureCorners(tab),
	};
}
