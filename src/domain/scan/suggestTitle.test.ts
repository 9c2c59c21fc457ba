import { readFileSync } from "node:fs";
import { createOcrBlocks } from "@test/createOcrBlocks";
import { suggestTitle } from "./suggestTitle";

const BODY = "\n\n\nHai bên cùng thỏa thuận ký kết với các điều khoản sau đây.";

function suggestFromText(text: string) {
	return suggestTitle({ size: { width: 595, height: 842 }, ocrBlocks: createOcrBlocks(text) });
}

test("a contract is named after its heading, not the national motto above it", () => {
	const page = JSON.parse(readFileSync("dev/public/pages/contract-1.json", "utf8"));
	expect(suggestTitle(page)).toBe("Hợp đồng dịch vụ");
});

test.each([
	["BIÊN BẢN BÀN GIAO", "Biên bản bàn giao"],
	["TỜ KHAI THUẾ GTGT QUÝ IV", "Tờ khai thuế GTGT quý IV"],
])("the heading %s becomes %s", (heading, expected) => {
	expect(suggestFromText(heading + BODY)).toBe(expected);
});

test.each([
	["no text", ""],
	["only body text", BODY],
	["a heading near the bottom", `${BODY}${"\n".repeat(40)}ĐẠI DIỆN BÊN A`],
	["OCR noise in place of a heading", `ACT ~ WB${BODY}`],
	["a code in place of a heading", `MS 0101234567-AB${BODY}`],
])("a page with %s has no suggestion", (_description, text) => {
	expect(suggestFromText(text)).toBeNull();
});
