import { createBatchTranslator } from "./createBatchTranslator";

const LONG_SENTENCE = "The buyer pays within thirty days of delivery.";

function createUppercaseTranslator() {
	const batches: (readonly string[])[] = [];
	const translateSentences = createBatchTranslator(async (batch) => {
		batches.push(batch);
		return batch.map((sentence) => sentence.toUpperCase());
	});
	return { batches, translateSentences };
}

test("translations are returned in the order of their sentences", async () => {
	const { translateSentences } = createUppercaseTranslator();
	expect(await translateSentences(["Total", "Tax", "Total"])).toEqual(["TOTAL", "TAX", "TOTAL"]);
});

test("a long sentence does not share a batch with short ones", async () => {
	const { batches, translateSentences } = createUppercaseTranslator();
	await translateSentences(["Total", LONG_SENTENCE, "Tax"]);
	expect(batches).toEqual([["Tax", "Total"], [LONG_SENTENCE]]);
});

test("a sentence of an earlier call is not translated again", async () => {
	const { batches, translateSentences } = createUppercaseTranslator();
	await translateSentences(["Total"]);
	await translateSentences(["Total", "Tax"]);
	expect(batches).toEqual([["Total"], ["Tax"]]);
});
