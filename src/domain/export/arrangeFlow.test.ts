import { arrangeFlow } from "./arrangeFlow";

function createParagraph(x, y, h) {
	return { kind: "paragraph", box: { x, y, w: 200, h }, fontSize: 12 };
}

test("the two halves of a letterhead stay side by side", () => {
	const [letterhead] = arrangeFlow([
		createParagraph(40, 40, 12),
		createParagraph(40, 60, 12),
		createParagraph(300, 40, 30),
	]);
	expect(letterhead.blocks.map((block) => block.paragraphs.length)).toEqual([2, 1]);
});

test("two columns of running text follow each other", () => {
	expect(arrangeFlow([createParagraph(40, 40, 600), createParagraph(300, 40, 600)])).toMatchObject([
		{ kind: "paragraph", isInTextColumn: true },
		{ kind: "paragraph", isInTextColumn: true },
	]);
});
