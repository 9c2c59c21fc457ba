import { createTestServices } from "@test/createTestServices";
import { serveSampleModels } from "@test/serveSampleModels";
import type { Language } from "@/domain/translation/languages";

async function createOfflineServices(languages: Language[], engine?: object) {
	const services = await createTestServices();
	if (engine) services.platform.sandboxHost.engineFactories.translation = async () => engine;
	serveSampleModels(services);
	await services.translationModels.downloadModels(languages);
	services.platform.fileTransfer.hasConnection = false;
	return services;
}

function createCopyingEngine() {
	return {
		loadModel: jest.fn(() => null),
		translateSentences: (sentences: string[]) => sentences,
		unloadModel: jest.fn(() => null),
	};
}

const LONG_DOCUMENT = Array.from({ length: 100 }, (_, index) => `Sentence ${index}.${" More text.".repeat(40)}`);

test("translation is refused while the English model is absent", async () => {
	const { translator, translationModels } = await createOfflineServices(["vi"]);
	await translationModels.deleteModel("en");
	await expect(translator.translateText(["Hộp"], { from: "vi", to: "en" })).rejects.toMatchObject({
		code: "modelMissing",
	});
});

test("the real engine translates headings, sentences and tables offline", async () => {
	const { translator } = await createOfflineServices(["vi"]);
	const paragraphs = [
		"HỢP ĐỒNG DỊCH VỤ",
		"Giá trị hợp đồng là 36.000.000 đồng. Vui lòng ký hợp đồng.",
		"Hộp\t4\nCái\t",
	];
	expect(await translator.translateText(paragraphs, { from: "vi", to: "en" })).toEqual([
		"SERVICE CONTRACT",
		"The contract value is 36.000.000 dong. Please sign the contract.",
		"Box\t4\nPiece\t",
	]);
});

test("the real engine pivots from Chinese to Japanese through English", async () => {
	const { translator } = await createOfflineServices(["zh", "ja"]);
	expect(await translator.translateText(["随函附上两份协议。请签署合同。"], { from: "zh", to: "ja" })).toEqual([
		"契約書を二部同封いたします。契約書に署名してください。",
	]);
});

test("paragraphs keep their order across the rounds of a pivot", async () => {
	const { translator } = await createOfflineServices(["fr", "es"], createCopyingEngine());
	expect(await translator.translateText(LONG_DOCUMENT, { from: "fr", to: "es" })).toEqual(LONG_DOCUMENT);
});

test("a direct pair loads its model once", async () => {
	const engine = createCopyingEngine();
	const { translator } = await createOfflineServices(["fr"], engine);
	await translator.translateText(LONG_DOCUMENT, { from: "en", to: "fr" });
	expect(engine.loadModel).toHaveBeenCalledTimes(1);
});

test("cancelling unloads the model", async () => {
	const engine = createCopyingEngine();
	const { translator } = await createOfflineServices(["fr"], engine);
	const controller = new AbortController();
	const options = { signal: controller.signal, onProgress: async () => controller.abort() };
	await expect(translator.translateText(LONG_DOCUMENT, { from: "en", to: "fr" }, options)).rejects.toThrow("cancelled");
	expect(engine.unloadModel).toHaveBeenCalledTimes(1);
});
