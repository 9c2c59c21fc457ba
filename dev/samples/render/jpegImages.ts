import type { Page } from "@playwright/test";

export function createJpegUrl(jpeg: Buffer): string {
	return `data:image/jpeg;base64,${jpeg.toString("base64")}`;
}

export async function resizeJpeg(tab: Page, jpeg: Buffer, widthPixels: number): Promise<Uint8Array> {
	return tab.evaluate(
		async ({ url, resizeWidth }) => {
			const bitmap = await createImageBitmap(await (await fetch(url)).blob(), { resizeWidth, resizeQuality: "high" });
			const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
			canvas.getContext("2d")?.drawImage(bitmap, 0, 0);
			const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: 0.8 });
			return new Uint8Array(await blob.arrayBuffer());
		},
		{ url: createJpegUrl(jpeg), resizeWidth: widthPixels },
	);
}
