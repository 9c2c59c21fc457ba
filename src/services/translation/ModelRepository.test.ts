import { createTestServices, type TestServices } from "@test/createTestServices";
import modelFixture from "@test/fixtures/translation-model-v1.json";
import { forEachStorageFault } from "@test/forEachStorageFault";
import { serveSampleModels } from "@test/serveSampleModels";
import { AppError } from "@/domain/AppError";

const WEIGHTS_URL = "https://models.example.com/envi/model.bin.gz";

let services: TestServices;

beforeEach(async () => {
	services = await createTestServices();
	serveSampleModels(services);
});

function getModels({ translationModels } = services) {
	return translationModels.store.getState();
}

function listVietnamesePaths({ platform } = services) {
	return [...platform.files.bytesByPath.keys()].filter((path) => path.startsWith("models/vi/"));
}

function runMidDownload(action: () => void) {
	services.translationModels.store.subscribe(({ vi }) => vi.state === "downloading" && vi.progress > 0.3 && action());
}

test("one request downloads both languages of a pair and English", async () => {
	await services.translationModels.downloadModels(["vi", "ja"]);
	const readyEntries = Object.entries(getModels()).filter(([, model]) => model.state === "ready");
	expect(readyEntries.map(([language]) => language)).toEqual(["vi", "en", "ja"]);
});

test("a model and its size survive a restart", async () => {
	await services.translationModels.downloadModels(["vi"]);
	expect(getModels(await createTestServices(services.platform))).toEqual(getModels());
});

test.each<[string, string, () => unknown]>([
	["an offline", "modelOffline", () => Object.assign(services.platform.fileTransfer, { hasConnection: false })],
	["a refused", "modelDownloadFailed", () => services.platform.fileTransfer.bytesByUri.delete(WEIGHTS_URL)],
	["a corrupt", "modelCorrupt", () => services.platform.fileTransfer.bytesByUri.set(WEIGHTS_URL, Buffer.from("x"))],
	["an oversized", "modelStorageLow", () => Object.assign(services.platform.files, { freeBytes: 20_001_000 })],
	[
		"an interrupted",
		"modelOffline",
		() => runMidDownload(() => Object.assign(services.platform.fileTransfer, { hasConnection: false })),
	],
])("%s download fails with %s and leaves no file", async (_, code, injectFault) => {
	injectFault();
	await services.translationModels.downloadModels(["vi"]);
	expect(getModels().vi).toMatchObject({ state: "failed", error: { code } });
	expect(listVietnamesePaths()).toEqual([]);
});

test("a cancelled download is absent and leaves no file", async () => {
	runMidDownload(() => services.translationModels.cancelDownloads(["vi"]));
	await services.translationModels.downloadModels(["vi"]);
	expect(getModels().vi.state).toBe("absent");
	expect(listVietnamesePaths()).toEqual([]);
});

test("a failed download can be retried", async () => {
	services.platform.fileTransfer.hasConnection = false;
	await services.translationModels.downloadModels(["vi"]);
	services.platform.fileTransfer.hasConnection = true;
	await services.translationModels.downloadModels(["vi"]);
	expect(getModels().vi.state).toBe("ready");
});

test("nothing is downloaded for a WebView that cannot run the engine", async () => {
	services.platform.sandboxHost.engineFactories.translation = () =>
		Promise.reject(new AppError("sandboxUnsupported", "WebAssembly is undefined"));
	await services.translationModels.downloadModels(["vi"]);
	expect(getModels().vi).toMatchObject({ state: "failed", error: { code: "sandboxUnsupported" } });
});

test("deleting a model removes its files", async () => {
	await services.translationModels.downloadModels(["vi"]);
	await services.translationModels.deleteModel("vi");
	expect(getModels().vi.state).toBe("absent");
	expect(listVietnamesePaths()).toEqual([]);
});

test("a crash at any point leaves a complete model or no file", async () => {
	await forEachStorageFault("crash", {
		prepareState: async (newServices) => serveSampleModels(newServices),
		runOperation: ({ translationModels }) => translationModels.downloadModels(["vi"]),
		verifyState: async (restartedServices) => {
			const expectedFileCount = getModels(restartedServices).vi.state === "ready" ? 8 : 0;
			expect(listVietnamesePaths(restartedServices)).toHaveLength(expectedFileCount);
		},
	});
});

test("version 1 metadata is read", async () => {
	await services.platform.files.writeText("models/en/metadata-1.json", JSON.stringify(modelFixture));
	expect(getModels(await createTestServices(services.platform)).en.state).toBe("ready");
});
