import { countUnreadPages } from "./countUnreadPages";

const TEXT_PAGE = { ocrText: "Điều 1", captures: [] };

test("an imported picture among pages with text is unread", () => {
	expect(countUnreadPages([TEXT_PAGE, { ocrText: "", captures: [] }])).toBe(1);
});

test("a blank scanned page among pages with text is not unread", () => {
	expect(countUnreadPages([TEXT_PAGE, { ocrText: "", captures: [{}] }])).toBe(0);
});
