import { createExtraction } from "@test/createExtraction";
import { createOcrBlocks } from "@test/createOcrBlocks";
import { createInvoiceText } from "@test/invoiceTexts";
import * as fc from "fast-check";
import { extractionSchema } from "./Extraction";
import { extractFields } from "./extractFields";

const FRAGMENTS = [
	...createInvoiceText().split(/\s+/),
	"\n",
	"   ",
	"Họ tên:",
	"thường trú",
	"@",
	"www.",
	"<<",
	"(",
	"-",
];

test("a tax code and a total are read from two lines of plain text", () => {
	expect(extractFields("invoice", ["Mã số thuế: 0101234567\nTổng cộng: 1.250.000"])).toMatchObject({
		taxCode: { value: "0101234567" },
		total: { value: "1250000" },
	});
});

test.each(["invoice", "idcard", "bizcard"])("any text gives %s fields that can be stored", async (type) => {
	await fc.assert(
		fc.asyncProperty(
			fc.array(fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string()), { size: "medium" }),
			async (words) => {
				const fields = extractFields(type, [{ ocrBlocks: createOcrBlocks(words.join(" ")) }]);
				expect(extractionSchema.safeParse(createExtraction({}, { type, fields })).error).toBeUndefined();
			},
		),
		{ seed: 4 },
	);
});
