import { read } from "@e965/xlsx";
import { exportPageTexts } from "@test/exportTestDocument";
import { TABLE_TEXT } from "@test/exportTexts";

const exportWorkbook = async (pageTexts) => read((await exportPageTexts(pageTexts, { format: "xlsx" })).bytes);

async function exportCsvLines(pageTexts) {
	const { bytes } = await exportPageTexts(pageTexts, { format: "csv" });
	return new TextDecoder().decode(bytes).trimEnd().split("\r\n");
}

test("Excel gets an amount as a number and a tax code as text", async () => {
	expect((await exportWorkbook([TABLE_TEXT])).Sheets["Table 1"]).toMatchObject({
		B2: { t: "s", v: "0101234567" },
		D2: { t: "n", v: 1_250_000 },
	});
});

test("Excel gets text that looks like a formula as text", async () => {
	const { v: value, f: formula } = (await exportWorkbook([TABLE_TEXT])).Sheets["Table 1"].C2;
	expect({ value, formula }).toEqual({ value: "=SUM(A1)", formula: undefined });
});

test("text outside the tables is on the last sheet", async () => {
	const workbook = await exportWorkbook(["Điều khoản chung", TABLE_TEXT]);
	expect(workbook.SheetNames).toEqual(["Table 1", "Text"]);
	expect(workbook.Sheets.Text.A1.v).toBe("Điều khoản chung");
});

test("CSV keeps wrapped and empty cells in their columns", async () => {
	expect((await exportCsvLines([TABLE_TEXT])).slice(1, 3)).toEqual([
		`Giấy in khổ A4 loại dày,"=""0101234567""",'=SUM(A1),1250000`,
		`Bút bi,"=""0309876543""",,90000`,
	]);
});

test("a table that continues on the next page has its header once", async () => {
	expect(await exportCsvLines([TABLE_TEXT, TABLE_TEXT])).toHaveLength(7);
});

test("CSV of a document without tables has its paragraphs", async () => {
	expect(await exportCsvLines(["Điều khoản chung"])).toEqual(["Điều khoản chung"]);
});
