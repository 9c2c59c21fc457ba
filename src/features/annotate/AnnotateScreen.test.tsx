import { fireLayoutEvents } from "@test/fireLayoutEvents";
import { importTestPdf } from "@test/importTestPdf";
import { renderApp } from "@test/renderApp";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { readAnnotationDraft } from "@/services/annotation/annotationDrafts";

const pressButton = async (name) => fireEvent.press(await screen.findByRole("button", { name }));

async function insertDate() {
	const { services } = await renderApp();
	const document = await act(() => importTestPdf(services));
	await fireEvent.press(screen.getByRole("tab", { name: "Tools" }));
	await fireLayoutEvents();
	await pressButton("Add text");
	await fireLayoutEvents();
	await pressButton(/^Hợp đồng/);
	await screen.findByRole("button", { name: "Date" });
	await fireLayoutEvents();
	await pressButton("Date");
	const mark = await screen.findByRole("img", { name: "Text" });
	return { mark, readDraft: () => readAnnotationDraft(services, document.id) };
}

test("a screen reader action moves a mark", async () => {
	const { mark, readDraft } = await insertDate();
	await fireEvent(mark, "accessibilityAction", { nativeEvent: { actionName: "moveRight" } });
	expect((await readDraft())[0].rect.x).toBeCloseTo(208.9, 1);
});

test("Undo restores a deleted mark", async () => {
	const { readDraft } = await insertDate();
	await pressButton("Delete");
	await pressButton("Undo");
	expect(await readDraft()).toMatchObject([{ kind: "text" }]);
});

test("Redo repeats an undone deletion", async () => {
	const { readDraft } = await insertDate();
	for (const name of ["Delete", "Undo", "Redo"]) await pressButton(name);
	expect(await readDraft()).toEqual([]);
});
