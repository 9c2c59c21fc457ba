import { addTestDocument, createTextWriter } from "@test/addTestDocument";
import { createTestServices } from "@test/createTestServices";
import { fireLayoutEvents } from "@test/fireLayoutEvents";
import { renderApp } from "@test/renderApp";
import { act, fireEvent, screen } from "@testing-library/react-native";

const SANDBOX_TIMEOUT = { timeout: 30_000 };

async function openDocument(pageTexts: string[]) {
	const services = await createTestServices();
	await addTestDocument(services, { title: "Biên bản", pageTexts });
	const app = await renderApp(services.platform);
	await fireLayoutEvents();
	await fireEvent.press(await screen.findByText("Biên bản"));
	await screen.findByText("Annotate");
	await fireLayoutEvents();
	return app;
}

async function findInText(input: string) {
	await fireEvent.press(screen.getByLabelText("Find in text"));
	await fireEvent.changeText(screen.getByPlaceholderText("Find in text"), input);
}

test("the carousel of 200 pages mounts three of them", async () => {
	await openDocument(Array(200).fill(""));
	await fireEvent.press(screen.getByLabelText("Next page"));
	expect(screen.getAllByLabelText(/^Read page/, { includeHiddenElements: true })).toHaveLength(3);
});

test("a page number past the end is refused", async () => {
	await openDocument(["Điều 1", "Điều 2"]);
	await fireEvent.press(screen.getByLabelText("Page 1 of 2"));
	await fireEvent.changeText(await screen.findByLabelText("Page number"), "3");
	await fireEvent(screen.getByLabelText("Page number"), "submitEditing");
	expect(screen.getByRole("alert")).toHaveTextContent("Enter a number from 1 to 2.");
});

test("a blank page among others shows No text found", async () => {
	await openDocument(["", "Điều 2"]);
	await fireEvent.press(screen.getByRole("radio", { name: "Text" }));
	await fireLayoutEvents();
	expect(await screen.findByText("No text found")).toBeOnTheScreen();
});

test("a scanned page among others can be recognized from the text view", async () => {
	const { platform } = await openDocument(["", "Điều 2"]);
	platform.ocr.text = "Phụ lục";
	await fireEvent.press(screen.getByRole("radio", { name: "Text" }));
	await fireLayoutEvents();
	await fireEvent.press(await screen.findByText("Recognise text"));
	expect(await screen.findByText("Phụ lục", {}, SANDBOX_TIMEOUT)).toBeOnTheScreen();
});

test("find continues in the text that it offers to recognize", async () => {
	const { platform } = await openDocument([""]);
	platform.ocr.text = "Phụ lục";
	await findInText("phu luc");
	await fireEvent.press(await screen.findByText("Recognise text"));
	expect(await screen.findByText("Match 1 of 1", {}, SANDBOX_TIMEOUT)).toBeOnTheScreen();
});

test("find covers text that is stored while it is open", async () => {
	const { services } = await openDocument(["Điều 1", ""]);
	await findInText("phu luc");
	await screen.findByText("No matches");
	const [document] = services.documents.store.getState().documents;
	const content = await createTextWriter(services, ["Điều 1", "Phụ lục"])(document.id);
	await act(() =>
		services.documents.replaceContent(document.id, async () => ({ ...content, pdfPath: document.pdfPath })),
	);
	expect(await screen.findByText("Match 1 of 1")).toBeOnTheScreen();
});

test("the back button closes the reader", async () => {
	const { platform } = await openDocument(["Điều 1"]);
	await fireEvent(screen.getByLabelText("Read page 1 full screen"), "accessibilityAction");
	await fireLayoutEvents();
	expect(screen.getByLabelText("Zoom in")).toBeOnTheScreen();
	await act(() => platform.lifecycle.pressBackButton());
	expect(screen.queryByLabelText("Zoom in")).toBeNull();
});

test("an imported PDF does not offer Edit scan", async () => {
	await openDocument(["Điều 1"]);
	await fireEvent.press(screen.getByLabelText("More"));
	await screen.findByText("Rename");
	expect(screen.queryByText("Edit scan")).toBeNull();
});
