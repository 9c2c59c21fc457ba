import { addTestDocument } from "@test/addTestDocument";
import { createTestServices } from "@test/createTestServices";
import { DictionaryTranslator } from "@test/fakes/DictionaryTranslator";
import { fireLayoutEvents } from "@test/fireLayoutEvents";
import { renderApp } from "@test/renderApp";
import { serveSampleModels } from "@test/serveSampleModels";
import { fireEvent, screen } from "@testing-library/react-native";
import { AppError } from "@/domain/AppError";
import type { Translator } from "@/services/translation/Translator";

async function openTranslate(translator: Translator = new DictionaryTranslator({ Điều: "Article" })) {
	const services = await createTestServices();
	await addTestDocument(services, { title: "Biên bản", pageTexts: ["Điều 1"] });
	serveSampleModels(services);
	await services.translationModels.downloadModels(["vi"]);
	const app = await renderApp(services.platform);
	app.services.translator = translator;
	await fireEvent.press(screen.getByRole("tab", { name: "Tools" }));
	await fireLayoutEvents();
	await fireEvent.press(await screen.findByText("Translate"));
	await fireLayoutEvents();
	await fireEvent.press(await screen.findByText("Biên bản"));
	await screen.findByLabelText("Translate from Vietnamese, Ready");
	return screen.findByRole("button", { name: "Translate" });
}

test("a paragraph's translation appears in the list", async () => {
	await fireEvent.press(await openTranslate());
	await screen.findByText("Save translation");
	await fireLayoutEvents();
	expect(await screen.findByText("Article 1")).toBeOnTheScreen();
});

test("swapping exchanges the languages", async () => {
	await openTranslate();
	await fireEvent.press(screen.getByLabelText("Swap languages"));
	expect(await screen.findByLabelText("Translate to Vietnamese, Ready")).toBeOnTheScreen();
});

test("a stopped engine is reported", async () => {
	const translateText = () => Promise.reject(new AppError("sandboxStopped", "The process was terminated"));
	await fireEvent.press(await openTranslate({ translateText }));
	expect(await screen.findByText(/The work was interrupted/)).toBeOnTheScreen();
});
