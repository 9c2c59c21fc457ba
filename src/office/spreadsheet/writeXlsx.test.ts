import { read } from "@e965/xlsx";
import { writeXlsx } from "./writeXlsx";

async function writeAndReadSheet(rows) {
	return read(await writeXlsx([{ name: "Data", rows }])).Sheets.Data;
}

test.each([
	[
		{ type: "digits", value: "0101234567" },
		{ t: "s", v: "0101234567" },
	],
	[
		{ type: "text", value: "=1+1" },
		{ t: "s", v: "=1+1" },
	],
	[
		{ type: "number", value: -1_250_000 },
		{ t: "n", v: -1_250_000 },
	],
	[
		{ type: "date", value: "2027-01-05" },
		{ t: "n", w: "05/01/2027" },
	],
])("%j keeps its type", async (cell, expected) => {
	expect((await writeAndReadSheet([[cell]])).A1).toMatchObject(expected);
});

test("a column span merges cells", async () => {
	const sheet = await writeAndReadSheet([[{ type: "text", value: "Tổng", columnSpan: 2 }, null]]);
	expect(sheet["!merges"]).toEqual([{ s: { r: 0, c: 0 }, e: { r: 0, c: 1 } }]);
});

test("each sheet keeps its name", async () => {
	const bytes = await writeXlsx([
		{ name: "Hóa đơn", rows: [] },
		{ name: "Danh thiếp", rows: [] },
	]);
	expect(read(bytes).SheetNames).toEqual(["Hóa đơn", "Danh thiếp"]);
});
