import { fireLayoutEvents } from "@test/fireLayoutEvents";
import { renderApp } from "@test/renderApp";
import { addTestDraft } from "@test/scanDrafts";
import { act, fireEvent, screen } from "@testing-library/react-native";

const pressButton = async (name) => fireEvent.press(await screen.findByRole("button", { name }));

async function openReview() {
	const { services } = await renderApp();
	const draft = await act(() => addTestDraft(services, { photoCount: 2 }));
	await fireEvent.press(screen.getByRole("tab", { name: "Scan" }));
	await pressButton(/Resume/);
	await fireLayoutEvents();
	return { originalDraft: draft, findDraft: () => services.drafts.findDraft(draft.id) };
}

test("a screen reader action moves a crop handle", async () => {
	const { findDraft } = await openReview();
	const handle = screen.getByRole("button", { name: "Top left corner" });
	await fireEvent(handle, "accessibilityAction", { nativeEvent: { actionName: "moveRight" } });
	expect(findDraft().captures[0].corners[0]).toEqual({ x: 0.02, y: 0 });
});

test("a move button reorders pages without a gesture", async () => {
	const { originalDraft, findDraft } = await openReview();
	await pressButton("All pages");
	await fireLayoutEvents();
	await pressButton("Move Page 1 later");
	expect(findDraft().captures).toEqual([originalDraft.captures[1], originalDraft.captures[0]]);
});

test("a filter can be applied to all pages", async () => {
	const { findDraft } = await openReview();
	await fireEvent.press(screen.getByRole("radio", { name: "Grayscale" }));
	await pressButton("More");
	await pressButton("Use Grayscale on all pages");
	expect(findDraft().captures.map((capture) => capture.filter)).toEqual(["gray", "gray"]);
});

test("Back keeps the edits in the draft", async () => {
	const { findDraft } = await openReview();
	await pressButton("Rotate");
	await pressButton("Back");
	expect(findDraft().captures[0].rotation).toBe(90);
});
