import { addTestDocument } from "@test/addTestDocument";
import { createTestServices } from "@test/createTestServices";
import { fireLayoutEvents } from "@test/fireLayoutEvents";
import { renderApp } from "@test/renderApp";
import { act, fireEvent, screen } from "@testing-library/react-native";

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
