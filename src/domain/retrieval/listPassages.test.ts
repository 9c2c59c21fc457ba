import { listPassages } from "./listPassages";

test("a heading joins the paragraph below it", () => {
	const elements = [
		{ element: { kind: "paragraph", isHeading: true }, start: 0, end: 6 },
		{ element: { kind: "paragraph", isHeading: false }, start: 8, end: 17 },
	];
	expect(listPassages({ text: "Điều 1\n\nNội dung.", elements })).toEqual([
		{ start: 0, end: 17, text: "Điều 1\nNội dung." },
	]);
});

test("each table row is a passage", () => {
	const elements = [{ element: { kind: "table" }, start: 0, end: 15 }];
	const passages = listPassages({ text: "Giấy\t10\n\tBút\t50", elements });
	expect(passages.map((passage) => passage.text)).toEqual(["Giấy · 10", "Bút · 50"]);
});
