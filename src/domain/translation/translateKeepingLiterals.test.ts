import { translateKeepingLiterals } from "./translateKeepingLiterals";

/** Returns the translation of sentence and every input that runModel received. */
async function translateSentence(sentence: string, runModel = (input: string) => input) {
	const inputs: string[] = [];
	const [translation] = await translateKeepingLiterals([sentence], "en", async (sentences) => {
		inputs.push(...sentences);
		return sentences.map(runModel);
	});
	return { translation, inputs };
}

test.each([
	"an.nguyen+tax@example.com",
	"https://example.com/terms-of-service?page=2",
	"www.example.vn/hợp-đồng",
	"example.com/help",
	"42/2026/HĐDV",
	"HR–2026–0412",
	"Lê Văn Đức",
	"✅😀",
	"€1,234.56",
])("the model never sees the literal %s", async (literal) => {
	expect(await translateSentence(`Ask about ${literal}.`)).toEqual({
		translation: `Ask about ${literal}.`,
		inputs: ["Ask about ZX1."],
	});
});

test("a placeholder is separated from a following digit", async () => {
	expect((await translateSentence("It costs €3 million.")).translation).toBe("It costs € 3 million.");
});

test("a sentence without words skips the model", async () => {
	expect((await translateSentence("1.250.000 ₫")).inputs).toEqual([]);
});

test("a reformatted number gets its source format back", async () => {
	expect((await translateSentence("Tax is 8.5%.", () => "Es del 8,5%.")).translation).toBe("Es del 8.5%.");
});

test("a number whose en dashes became hyphens is restored without another attempt", async () => {
	expect(await translateSentence("Call 555–010–0199.", () => "Llame al 555-010-0199.")).toEqual({
		translation: "Llame al 555–010–0199.",
		inputs: ["Call 555–010–0199."],
	});
});

test("a small number may become a word", async () => {
	expect((await translateSentence("Sign 2 copies.", () => "Firme dos copias.")).translation).toBe("Firme dos copias.");
});

test("a number before a scale word may change its digits", async () => {
	expect((await translateSentence("30 million people", () => "3000万人")).translation).toBe("3000万人");
});

test.each([
	["1,250,000", "1,2550,000"],
	["8", "9"],
])("a model that turns %s into %s is asked again with a placeholder", async (number, corruptedNumber) => {
	expect(await translateSentence(`Pay ${number} now.`, (input) => input.replace(number, corruptedNumber))).toEqual({
		translation: `Pay ${number} now.`,
		inputs: [`Pay ${number} now.`, "Pay ZX1 now."],
	});
});

test("a stray part of a placeholder never reaches the translation", async () => {
	const { translation } = await translateSentence("Ask an@example.com.", (input) => input.replace("ZX1", "ZX1 ZX"));
	expect(translation).toBe("Ask an@example.com.");
});

test("literals survive a model that drops placeholders", async () => {
	const dropPlaceholders = (input: string) => input.replace(/ZX\d/g, "").toUpperCase();
	const { translation } = await translateSentence("Send 500 to an@example.com today.", dropPlaceholders);
	expect(translation).toBe("SEND 500 TO an@example.com TODAY.");
});
