import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import { getButton, openTab, pickFiles } from "./support/app";
import { captureScreen } from "./support/captureScreen";
import { readDraftCaptures } from "./support/scan";
import { expect, test } from "./support/test";

/** For EXIF orientations 1 to 8, the column and row of the stored quadrant that is displayed at the top left. */
const STORED_QUADRANTS = [
	{ column: 0, row: 0 },
	{ column: 1, row: 0 },
	{ column: 1, row: 1 },
	{ column: 0, row: 1 },
	{ column: 0, row: 0 },
	{ column: 0, row: 1 },
	{ column: 1, row: 1 },
	{ column: 1, row: 0 },
];

function createFile(name: string, buffer: Buffer) {
	return { name, mimeType: "image/jpeg", buffer };
}

/** Returns a JPEG that is displayed at 60 x 80 pixels, black with a white top left quadrant. */
async function createOrientedPhoto(page: Page, orientation: number) {
	const size = orientation <= 4 ? { width: 60, height: 80 } : { width: 80, height: 60 };
	const bytes = await page.evaluate(
		async ({ width, height, column, row }) => {
			const canvas = new OffscreenCanvas(width, height);
			const context = canvas.getContext("2d");
			context.fillStyle = "white";
			context.fillRect((column * width) / 2, (row * height) / 2, width / 2, height / 2);
			return [...new Uint8Array(await (await canvas.convertToBlob({ type: "image/jpeg" })).arrayBuffer())];
		},
		{ ...size, ...STORED_QUADRANTS[orientation - 1] },
	);
	// An APP1 segment with a big-endian TIFF directory whose only entry is Orientation.
	const exifSegment = Buffer.from(
		`ffe100224578696600004d4d002a0000000800010112000300000001000${orientation}000000000000`,
		"hex",
	);
	return createFile(`${orientation}.jpg`, Buffer.from([...bytes.slice(0, 2), ...exifSegment, ...bytes.slice(2)]));
}

function inspectStoredPhoto(page: Page, photoPath: string) {
	return page.evaluate(async (path) => {
		const bytes = await window.previewApi.instance.services.platform.files.readBytes(path);
		const bitmap = await createImageBitmap(new Blob([bytes]));
		const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext("2d");
		context.drawImage(bitmap, 0, 0);
		return {
			width: bitmap.width,
			isTopLeftWhite: context.getImageData(10, 10, 1, 1).data[0] > 200,
			hasExif: new TextDecoder().decode(bytes).includes("Exif"),
		};
	}, photoPath);
}

test.beforeEach(({ page }) => openTab(page, "Scan"));

test("photos with all eight EXIF orientations are stored upright", async ({ page }) => {
	const files = await Promise.all(
		[1, 2, 3, 4, 5, 6, 7, 8].map((orientation) => createOrientedPhoto(page, orientation)),
	);
	await pickFiles(getButton(page, "Import"), files);
	await getButton(page, "Save 8 pages").waitFor();
	const captures = await readDraftCaptures(page);
	const photos = await Promise.all(captures.map(({ photoPath }) => inspectStoredPhoto(page, photoPath)));
	expect(photos).toEqual(Array(8).fill({ width: 60, isTopLeftWhite: true, hasExif: false }));
});

test("a photo that cannot be decoded is named and the others are added", async ({ page }) => {
	const photo = readFileSync("dev/public/photos/notice.jpg");
	const files = [
		createFile("1.jpg", photo),
		createFile("ảnh hỏng.jpg", Buffer.from("text")),
		createFile("3.jpg", photo),
	];
	await pickFiles(getButton(page, "Import"), files);
	await expect(page.getByRole("dialog", { name: "1 photo was not added" })).toContainText("ảnh hỏng.jpg");
	await captureScreen(page, "scan-skippedPhoto");
	await getButton(page, "Continue").click();
	await expect(getButton(page, "Save 2 pages")).toBeVisible();
});

test("201 photos are refused before any is decoded", async ({ page }) => {
	const files = Array.from({ length: 201 }, (_, index) => createFile(`${index}.jpg`, Buffer.from("text")));
	await pickFiles(getButton(page, "Import"), files);
	await expect(page.getByRole("alert")).toHaveText("A document holds up to 200 pages. This one would have 201.");
});
