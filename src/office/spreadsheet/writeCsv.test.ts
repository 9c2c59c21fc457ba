import { writeCsv } from "./writeCsv";

function writeField(cell) {
	return new TextDecoder().decode(writeCsv([[cell]])).slice(0, -2);
}

test("the file starts with a UTF-8 byte-order mark", () => {
	expect([...writeCsv([])]).toEqual([0xef, 0xbb, 0xbf]);
});

test("a digit string keeps its leading zero as a string formula", () => {
	expect(writeField({ type: "digits", value: "0101234567-001" })).toBe('"=""0101234567-001"""');
});

test("an invalid digit string is written as text", () => {
	expect(writeField({ type: "digits", value: '=1"&A1' })).toBe(`"'=1""&A1"`);
});

test.each(["=1+1", "+1", "-A1", "@SUM(A1)", " =1"])("the text %j cannot run as a formula", (value) => {
	expect(writeField({ type: "text", value })).toBe(`'${value}`);
});

test("a negative number stays a number", () => {
	expect(writeField({ type: "number", value: -20_000 })).toBe("-20000");
});

test("text with a delimiter or a quote is quoted", () => {
	expect(writeField({ type: "text", value: 'Giấy "Mẫu", Hà Nội' })).toBe('"Giấy ""Mẫu"", Hà Nội"');
});

test.each(["(1)", "1-2", "3/4", "05/01/2027", "1:500", "12E3"])(
	"the text %j cannot become a number or date",
	(value) => {
		expect(writeField({ type: "text", value })).toBe(`"=""${value}"""`);
	},
);

test("a dash that stands for zero gets no apostrophe", () => {
	expect(writeField({ type: "text", value: "-" })).toBe("-");
});
