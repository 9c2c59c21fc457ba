import type { IncomingMessage, ServerResponse } from "node:http";
import { json } from "node:stream/consumers";
import { chromium } from "@playwright/test";
import { getLaunchOptions } from "../../scripts/chromium";
import { POINTS_PER_INCH } from "../../src/domain/scan/paperSizes";
import type { PageSetup } from "../../src/platform/HtmlPrinter";

/** Prints with Chromium, with scripts and the network off. */
export async function printHtml(html: string, { width, height, margin = 0 }: PageSetup): Promise<Uint8Array> {
	const browser = await chromium.launch(getLaunchOptions());
	try {
		const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
		await page.route("**/*", (route) => route.abort());
		await page.setContent(`${html}<style>@page { margin: ${margin}pt }</style>`);
		return await page.pdf({ width: `${width / POINTS_PER_INCH}in`, height: `${height / POINTS_PER_INCH}in` });
	} finally {
		await browser.close();
	}
}

export async function handlePrintRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
	const { html, pageSetup } = (await json(request)) as { html: string; pageSetup: PageSetup };
	const pdfBytes = await printHtml(html, pageSetup);
	response.setHeader("Content-Type", "application/pdf").end(pdfBytes);
}
