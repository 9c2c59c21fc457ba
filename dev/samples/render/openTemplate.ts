import path from "node:path";
import { pathToFileURL } from "node:url";
import type { Browser, Page } from "@playwright/test";
import type { Size } from "@/domain/geometry";

export const SAMPLES_DIRECTORY = path.resolve(__dirname, "..");

/** Opens fileName, an HTML file in dev/samples, in a new tab. */
export async function openTemplate(
	browser: Browser,
	fileName: string,
	viewport: Size,
	deviceScaleFactor: number,
): Promise<Page> {
	const tab = await browser.newPage({ viewport, deviceScaleFactor });
	await tab.goto(pathToFileURL(path.join(SAMPLES_DIRECTORY, fileName)).href);
	return tab;
}
