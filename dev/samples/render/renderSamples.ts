import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { chromium, type Page } from "@playwright/test";
import { getLaunchOptions } from "../../../scripts/chromium";
import { PHOTO_SCENES } from "../photoScenes";
import { SAMPLE_DOCUMENTS, type SamplePageData } from "../sampleDocuments";
import { resizeJpeg } from "./jpegImages";
import { openTemplate, SAMPLES_DIRECTORY } from "./openTemplate";
import { type FlatPage, PAGE_VIEWPORT, renderFlatPage } from "./renderFlatPage";
import { PHOTO_PIXEL_RATIO, PHOTO_VIEWPORT, type Photo, renderPhoto } from "./renderPhoto";

const OUTPUT_DIRECTORY = path.resolve(SAMPLES_DIRECTORY, "../public");
const PAGE_THUMBNAIL_WIDTH_PIXELS = 340;
const PHOTO_THUMBNAIL_WIDTH_PIXELS = 132;
const SIGNIFICANT_DIGITS = 4;
const LIBRARY_PAGE_NAMES = Object.values(SAMPLE_DOCUMENTS).flatMap((sample) => sample.pageNames);

async function writeOutputFile(relativePath: string, content: Uint8Array | string): Promise<void> {
	const outputPath = path.join(OUTPUT_DIRECTORY, relativePath);
	await mkdir(path.dirname(outputPath), { recursive: true });
	await writeFile(outputPath, content);
}

function roundNumber(_key: string, value: unknown): unknown {
	return typeof value === "number" ? Number(value.toPrecision(SIGNIFICANT_DIGITS)) : value;
}

async function writeLibraryPage(tab: Page, name: string, page: FlatPage, photo: Photo): Promise<void> {
	const pageData: SamplePageData = {
		size: page.size,
		photoSize: photo.photoSize,
		corners: photo.corners,
		ocrBlocks: page.ocrBlocks,
	};
	await writeOutputFile(`pages/${name}.json`, JSON.stringify(pageData, roundNumber));
	await writeOutputFile(`pages/${name}.jpg`, page.jpeg);
	await writeOutputFile(`pages/thumbnails/${name}.jpg`, await resizeJpeg(tab, page.jpeg, PAGE_THUMBNAIL_WIDTH_PIXELS));
}

async function renderSamples(): Promise<void> {
	const browser = await chromium.launch(getLaunchOptions());
	const pageTab = await openTemplate(browser, "page.html", PAGE_VIEWPORT, 1);
	const photoTab = await openTemplate(browser, "photo.html", PHOTO_VIEWPORT, PHOTO_PIXEL_RATIO);
	for (const [name, scene] of Object.entries(PHOTO_SCENES)) {
		const page = scene.pageName ? await renderFlatPage(pageTab, scene.pageName) : undefined;
		const photo = await renderPhoto(photoTab, scene, page?.jpeg);
		await writeOutputFile(`photos/${name}.jpg`, photo.jpeg);
		await writeOutputFile(
			`photos/thumbnails/${name}.jpg`,
			await resizeJpeg(pageTab, photo.jpeg, PHOTO_THUMBNAIL_WIDTH_PIXELS),
		);
		if (page && LIBRARY_PAGE_NAMES.includes(name)) await writeLibraryPage(pageTab, name, page, photo);
		console.log(`Rendered ${name}`);
	}
	await browser.close();
}

void renderSamples();
