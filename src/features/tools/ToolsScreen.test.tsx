import { addTestDocument } from "@test/addTestDocument";
import { createTestServices } from "@test/createTestServices";
import { fireLayoutEvents } from "@test/fireLayoutEvents";
import { renderApp } from "@test/renderApp";
import { act, fireEvent, screen } from "@testing-library/react-native";

async function pressText(text: string) {
	await fireEvent.press(await screen.findByText(text));
	await fireLayoutEvents();
}

async function openTool(label: string, pageCount = 2) {
	const services = await createTestServices();
	for (const title of ["Biên bản", "Phụ lục"])
		await addTestDocument(services, { title, pageTexts: Array(pageCount).fill("") });
	const app = await renderApp(services.platform);
	await fireEvent.press(screen.getByRole("tab", { name: "Tools" }));
	await pressText(label);
	return app;
}

test("the page picker of 200 pages mounts only those near the screen", async () => {
	await openTool("Extract", 200);
	await pressText("Biên bản");
	await screen.findByLabelText("Pages");
	await fireLayoutEvents();
	expect((await screen.findAllByRole("checkbox")).length).toBeLessThan(50);
});

test("the back button returns from the merge order to the picker with its selection", async () => {
	const { platform } = await openTool("Merge");
	for (const text of ["Biên bản", "Phụ lục", "Continue with 2 documents"]) await pressText(text);
	await act(() => platform.lifecycle.pressBackButton());
	expect(screen.getByText("Continue with 2 documents")).toBeOnTheScreen();
});

test("a screen reader action moves a crop handle", async () => {
	await openTool("Crop");
	await pressText("Biên bản");
	await pressText("Same on every page");
	await fireEvent(screen.getByLabelText("Top edge"), "accessibilityAction", {
		nativeEvent: { actionName: "moveDown" },
	});
	expect(screen.getByText("Crop 1 page")).toBeOnTheScreen();
});
