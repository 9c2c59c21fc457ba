import type { Page } from "@playwright/test";
import { drawTestPdf } from "../test/drawTestPdf";
import { decodeRgbaImage, renderPdfPage } from "../test/inspectPdf";
import { expect, test } from "./support/test";

let pdfBytes: Uint8Array;
test.beforeAll(async () => {
	pdfBytes = await drawTestPdf((pdfPage) => pdfPage.drawText("Hóa đơn", { x: 20, y: 100 }));
});

/** Returns the first line of the PDF as the preview's sandbox reads it, or the error code. */
function readFirstLine(page: Page) {
	return page.evaluate(
		(bytes) =>
			window.previewApi.instance.services.pdfReader
				.readPdf({ bytes }, async (pdf) => (await pdf.readPageText(0)).blocks[0].lines[0].text)
				.catch((error) => error.code),
		pdfBytes,
	);
}

test("the sandbox bundle renders the same pixels as the engine in Node", async ({ page }) => {
	const renderedPage = await page.evaluate(
		(bytes) =>
			window.previewApi.instance.services.pdfReader.readPdf({ bytes }, (pdf) =>
				pdf.renderPage(0, { format: "png", maxSidePixels: 400 }),
			),
		pdfBytes,
	);
	const [image, expectedImage] = await Promise.all([decodeRgbaImage(renderedPage.bytes), renderPdfPage(pdfBytes, 0)]);
	expect(Buffer.compare(image.pixels, expectedImage.pixels)).toBe(0);
});

test("a killed sandbox fails the running request and the next request works", async ({ page }) => {
	await readFirstLine(page);
	await page.evaluate(() =>
		window.addEventListener("message", () => document.querySelector("iframe[name=sandbox]")?.remove(), { once: true }),
	);
	expect(await readFirstLine(page)).toBe("sandboxStopped");
	expect(await readFirstLine(page)).toBe("Hóa đơn");
});

test("the sandbox can neither reach the network nor run a document's script", async ({ context, baseURL }) => {
	// A policy violation logs a console error, which the page fixture treats as a failure.
	const page = await context.newPage();
	let requestCount = 0;
	await context.route("**/sandbox-probe", (route) => {
		requestCount++;
		return route.fulfill();
	});
	await page.goto("/");
	await page.getByRole("tablist").waitFor();
	await readFirstLine(page);

	const violations = await page.frame("sandbox")?.evaluateHandle((url) => {
		const directives: string[] = [];
		document.addEventListener("securitypolicyviolation", (event) => directives.push(event.effectiveDirective));
		fetch(url).catch(() => {});
		document.body.innerHTML = `<img src="${url}" onerror="document.title = 'ran'"><link rel="stylesheet" href="${url}">`;
		return directives;
	}, `${baseURL}/sandbox-probe`);

	await expect
		.poll(async () => new Set(await violations?.jsonValue()))
		.toEqual(new Set(["connect-src", "img-src", "script-src-attr", "style-src-elem"]));
	expect(requestCount).toBe(0);
});
