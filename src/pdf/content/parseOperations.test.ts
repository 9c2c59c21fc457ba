import * as fc from "fast-check";
import { parseOperations } from "./parseOperations";

test.each([
	["a string", "(Q \\) (q)) Tj", ["Tj"]],
	["binary image data", "BI /W 1 ID \xffEI \xff q\nEI Q", ["BI", "ID", "EI", "Q"]],
	["ASCII85 image data", "BI /F [/A85 /Fl] ID 9AEI\nq(LQ*kjs!~>\nEI Q", ["BI", "ID", "EI", "Q"]],
])("letters in %s are not operators", (_name, content, expected) => {
	expect([...parseOperations(content)].map(({ operator }) => operator)).toEqual(expected);
});

test("the operations of any content are consecutive parts of it", async () => {
	const token = fc.constantFrom(..."()<>[]\\% \n1", "/A85", "~>", "BI", "ID", "EI", "Tj", "q", "null");
	const property = fc.property(fc.string({ unit: token }), (content) => {
		const parsedText = [...parseOperations(content)].map(({ operands, operator }) => operands + operator).join("");
		expect(parsedText).toBe(content.slice(0, parsedText.length));
	});
	await fc.assert(property, { seed: 4 });
});
