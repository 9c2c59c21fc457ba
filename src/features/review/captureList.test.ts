import { createI18n } from "@/i18n/createI18n";
import { getCaptureLabel, removeCapture } from "./captureList";

const { t } = createI18n("en");
const CARD_SIDES = [
	{ id: "first-front", isBackSide: false },
	{ id: "second-front", isBackSide: false },
	{ id: "second-back", isBackSide: true },
];

function getLabels(mode, captures) {
	return captures.map((_, index) => getCaptureLabel(t, { mode, captures }, index));
}

test("removing a card's front does not attach its back to the previous card", () => {
	expect(removeCapture(CARD_SIDES, "second-front")).toEqual([
		{ id: "first-front", isBackSide: false },
		{ id: "second-back", isBackSide: false },
	]);
});

test("both sides of a card have the card's number", () => {
	expect(getLabels("card", CARD_SIDES)).toEqual(["Card 1, front", "Card 2, front", "Card 2, back"]);
});

test("a book spread takes two page numbers", () => {
	const captures = [{ gutterPosition: null }, { gutterPosition: 0.5 }, { gutterPosition: null }];
	expect(getLabels("book", captures)).toEqual(["Page 1", "Pages 2–3", "Page 4"]);
});
