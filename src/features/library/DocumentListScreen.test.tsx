import { addTestDocument } from "@test/addTestDocument";
import { createTestPlatform } from "@test/createTestPlatform";
import { createTestServices } from "@test/createTestServices";
import { fireLayoutEvents } from "@test/fireLayoutEvents";
import { createTextPdf } from "@test/importTestPdf";
import { renderApp } from "@test/renderApp";
import { act, fireEvent, screen } from "@testing-library/react-native";

async function renderLibrary() {
	const services = await createTestServices();
	const document = await addTestDocument(services, { title: "Biên bản", pageTexts: ["Kèm hóa đơn"] });
	const app = await renderApp(services.platform);
	await fireLayoutEvents();
	return { ...app, document };
}

test("an empty library offers Scan", async () => {
	await renderApp();
	expect(await screen.findByText("No documents yet")).toBeOnTheScreen();
	expect(screen.getByRole("button", { name: "Scan" })).toBeOnTheScreen();
});

test("cancelling the delete confirmation keeps the document", async () => {
	const { services } = await renderLibrary();
	await fireEvent(await screen.findByText("Biên bản"), "longPress");
	await fireEvent.press(await screen.findByText("Delete"));
	await fireEvent.press(await screen.findByText("Cancel"));
	expect(services.documents.store.getState().documents).toHaveLength(1);
});

test("a search reports text that it could not read", async () => {
	const { platform, document } = await renderLibrary();
	await platform.files.deletePath(document.searchTextPath);
	await fireEvent.changeText(screen.getByLabelText("Search titles and text"), "hoa don");
	expect(await screen.findByText(/only its title was searched/)).toBeOnTheScreen();
});

test("one search reads an unreadable text once", async () => {
	const { platform } = await renderLibrary();
	const readText = jest.spyOn(platform.files, "readText").mockRejectedValue(new Error("Injected read failure"));
	await fireEvent.changeText(screen.getByLabelText("Search titles and text"), "hoa don");
	await screen.findByText(/only its title was searched/);
	expect(readText.mock.calls.filter(([path]) => path.endsWith(".txt"))).toHaveLength(1);
});

test("the back button clears the search", async () => {
	const { platform } = await renderLibrary();
	await fireEvent.changeText(screen.getByLabelText("Search titles and text"), "xyz");
	await screen.findByText("No results");
	await act(() => platform.lifecycle.pressBackButton());
	expect(screen.getByLabelText("Search titles and text")).toHaveDisplayValue("");
});

test("the back button leaves selection mode", async () => {
	const { platform } = await renderLibrary();
	await fireEvent(await screen.findByText("Biên bản"), "longPress");
	await fireEvent.press(await screen.findByText("Select"));
	await screen.findByText("1 selected");
	await act(() => platform.lifecycle.pressBackButton());
	expect(screen.queryByText("1 selected")).not.toBeOnTheScreen();
});

test("a selection above the page limit stays selected instead of opening Merge", async () => {
	const services = await createTestServices();
	await addTestDocument(services, { title: "Biên bản" });
	await addTestDocument(services, { pageTexts: Array(200).fill("") });
	await renderApp(services.platform);
	await fireLayoutEvents();
	await fireEvent(await screen.findByText("Biên bản"), "longPress");
	await fireEvent.press(await screen.findByText("Select"));
	await fireEvent.press(await screen.findByLabelText("Select all"));
	await fireEvent.press(screen.getByText("Merge"));
	expect(await screen.findByText("A document holds up to 200 pages. This one would have 201.")).toBeOnTheScreen();
	expect(screen.getByText("2 selected")).toBeOnTheScreen();
});

test("a PDF whose share launched the app is imported", async () => {
	const platform = await createTestPlatform();
	platform.incomingShare.sendFiles([platform.fileTransfer.addExternalFile("Báo giá.pdf", await createTextPdf())]);
	await renderApp(platform);
	expect(await screen.findByText("Báo giá", {}, { timeout: 20_000 })).toBeOnTheScreen();
});
