import { createOcrBlocks } from "@test/createOcrBlocks";
import { findPersonalData } from "./findPersonalData";

function findInText(text) {
	return findPersonalData({ index: 0, ocrBlocks: createOcrBlocks(text) }).map(
		(candidate) => `${candidate.kind} ${candidate.text}`,
	);
}

test.each([
	["ĐT: 0912 345 678 hoặc 028 3822 1234", ["phone 0912345678", "phone 02838221234"]],
	["Gửi lan@example.com và an@example.vn", ["email lan@example.com", "email an@example.vn"]],
	["Số: 079190001234", ["idNumber 079190001234"]],
	["CMND số 023456789", ["idNumber 023456789"]],
	["Mã số thuế: 0312345678-001", ["taxCode 0312345678-001"]],
	["Tổng cộng 1.250.000.000 đồng ngày 09/01/2027", []],
])("the suggestions for %j are %j", (text, expectedSuggestions) => {
	expect(findInText(text)).toEqual(expectedSuggestions);
});
