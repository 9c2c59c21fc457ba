import { PassageIndex } from "./PassageIndex";

const PAYMENT = "Bên A thanh toán 12.500.000 đồng trong vòng 15 ngày.";
const WARRANTY = "Thời hạn bảo hành của sản phẩm là 12 tháng.";
const DOOR = "Cửa kho mở lúc 8 giờ.";
const PETROLEUM = "Ngành dầu khí tăng trưởng chậm.";

function findAnswers(question: string, texts = [PAYMENT, WARRANTY, DOOR, PETROLEUM]) {
	const index = new PassageIndex();
	for (const text of texts) index.addPassage({ text });
	return index.findAnswers(question);
}

test.each(["Bảo hành bao lâu?", "bao hanh bao lau", "Bảo hành?".normalize("NFD")])(
	"%s ranks the warranty first",
	(question) => {
		expect(findAnswers(question)[0].passage.text).toBe(WARRANTY);
	},
);

test.each(["Màu xe của tôi là gì?", "mau xe cua toi la gi", "???"])("%s has no answer", (question) => {
	expect(findAnswers(question)).toEqual([]);
});

test("a content word does not match a function word with the same folded form", () => {
	expect(findAnswers("cửa").map((answer) => answer.passage.text)).toEqual([DOOR]);
});

test("a word typed without diacritics matches although both syllables resemble function words", () => {
	expect(findAnswers("dau khi")[0].passage.text).toBe(PETROLEUM);
});

test("a number matches without its separators", () => {
	expect(findAnswers("12500000")[0].passage.text).toBe(PAYMENT);
});

test("adjacent matching words form one highlighted range", () => {
	expect(findAnswers("Khi nào thanh toán?")[0].ranges).toEqual([{ start: 6, end: 16 }]);
});

test("at most three passages are returned", () => {
	expect(findAnswers("bảo hành", Array(5).fill(WARRANTY))).toHaveLength(3);
});

test("Chinese text matches without spaces", () => {
	expect(findAnswers("何时付款", ["请签署合同。", "十五天内付款。"])[0].passage.text).toBe("十五天内付款。");
});
