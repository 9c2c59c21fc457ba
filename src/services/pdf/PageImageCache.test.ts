import { createTestServices } from "@test/createTestServices";
import { createNumberedTexts, importTestPdf } from "@test/importTestPdf";
import { PageImageCache } from "./PageImageCache";

async function prepareRequests() {
	const services = await createTestServices();
	const document = await importTestPdf(services, { pageTexts: createNumberedTexts(3) });
	return { services, requests: [0, 1, 2].map((pageIndex) => ({ document, pageIndex, resolution: "thumbnail" })) };
}

test("the newest request is rendered first", async () => {
	const { services, requests } = await prepareRequests();
	const renderedIndexes = [];
	await Promise.all(
		requests.map((request) =>
			services.pageImages.loadImageUri(request).then(() => renderedIndexes.push(request.pageIndex)),
		),
	);
	expect(renderedIndexes).toEqual([2, 1, 0]);
});

test("a request that is cancelled before its turn is not rendered", async () => {
	const { services, requests } = await prepareRequests();
	const controller = new AbortController();
	const loading = services.pageImages.loadImageUri(requests[0], controller.signal);
	controller.abort();
	await expect(loading).rejects.toThrow("cancelled");
	expect(services.pageImages.findImageUri(requests[0])).toBeUndefined();
});

test("the pages of a document share one open PDF", async () => {
	const { services, requests } = await prepareRequests();
	const openPdf = jest.spyOn(services.pdfReader, "openPdf");
	for (const request of requests) await services.pageImages.loadImageUri(request);
	expect(openPdf).toHaveBeenCalledTimes(1);
});

test("a page is rendered after the sandbox was killed", async () => {
	const { services, requests } = await prepareRequests();
	await services.pageImages.loadImageUri(requests[0]);
	services.platform.sandboxHost.killProcess();
	expect(await services.pageImages.loadImageUri(requests[1])).toMatch(/^data:image\/jpeg;base64,\/9j\//);
});

test("a full cache evicts the least recently used image", async () => {
	const { services, requests } = await prepareRequests();
	const imageBytes = (await services.pageImages.loadImageUri(requests[0])).length;
	const cache = new PageImageCache({ ...services, base64: services.platform.sandboxHost.base64 }, 2.5 * imageBytes);
	for (const pageIndex of [0, 1, 0, 2]) await cache.loadImageUri(requests[pageIndex]);
	expect(requests.map((request) => cache.findImageUri(request) !== undefined)).toEqual([true, false, true]);
});
