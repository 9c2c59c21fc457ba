import {
	Document,
	Footer,
	FootnoteReferenceRun,
	Packer,
	PageNumber,
	Paragraph,
	Table,
	TableCell,
	TableRow,
	TextRun,
} from "docx";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import PptxGenJS from "pptxgenjs";
import writeXlsxFile from "write-excel-file/universal-single-thread";
import { createIndexes } from "@/lib/math";

export function createPickedFile(name: string, bytes: Uint8Array | string) {
	return { name, mimeType: "application/octet-stream", buffer: Buffer.from(bytes) };
}

function createRow(texts: string[], tableHeader?: boolean) {
	return new TableRow({
		tableHeader,
		children: texts.map((text) => new TableCell({ children: [new Paragraph(text)] })),
	});
}

/** A portrait page with lists and a footnote, then a table that fills two landscape pages. */
export function createReportDocx() {
	const footer = new Footer({
		children: [
			new Paragraph({
				children: [new TextRun({ children: ["Trang ", PageNumber.CURRENT, "/", PageNumber.TOTAL_PAGES] })],
			}),
		],
	});
	const rows = createIndexes(50).map((index) => createRow([`Hàng ${index + 1}`, "Hộp"]));
	const document = new Document({
		footnotes: { 1: { children: [new Paragraph("Số liệu tạm tính")] } },
		numbering: {
			config: [
				{
					reference: "articles",
					levels: [{ level: 0, format: "upperRoman", text: "Điều %1.", start: 4, suffix: "space" }],
				},
				{
					reference: "bullets",
					levels: [{ level: 0, format: "bullet", text: "\uf0b7", suffix: "space", style: { run: { font: "Symbol" } } }],
				},
			],
		},
		sections: [
			{
				footers: { default: footer },
				children: [
					new Paragraph({ heading: "Title", children: [new TextRun("Báo cáo quý"), new FootnoteReferenceRun(1)] }),
					new Paragraph({ text: "Doanh thu", numbering: { reference: "articles", level: 0 } }),
					new Paragraph({ text: "Miền Bắc", numbering: { reference: "bullets", level: 0 } }),
					new Paragraph({ text: "Chi phí", numbering: { reference: "articles", level: 0 } }),
				],
			},
			{
				properties: { page: { size: { orientation: "landscape" } } },
				children: [new Table({ columnWidths: [4000, 4000], rows: [createRow(["Tên hàng", "Đơn vị"], true), ...rows] })],
			},
		],
	});
	return Packer.toBuffer(document);
}

export function createParagraphDocx(text: string, fontName = "Arial") {
	const styles = { default: { document: { run: { font: fontName, size: 28 } } } };
	return Packer.toBuffer(new Document({ styles, sections: [{ children: [new Paragraph(text)] }] }));
}

function editPart(bytes: Uint8Array, path: string, editText: (text: string) => string) {
	const parts = unzipSync(bytes);
	return zipSync({ ...parts, [path]: strToU8(editText(strFromU8(parts[path]))) });
}

/** One paragraph that names no style. The default style, 13-point Courier New, differs from the document's defaults. */
export async function createDefaultStyleDocx(text: string) {
	const style = `<w:style w:type="paragraph" w:default="1" w:styleId="Normal">
		<w:rPr><w:rFonts w:ascii="Courier New"/><w:sz w:val="26"/></w:rPr></w:style>`;
	return editPart(await createParagraphDocx(text), "word/styles.xml", (xml) =>
		xml.replace("</w:styles>", `${style}$&`),
	);
}

/** One row of text in columns that are five digits wide. */
export async function createNarrowXlsx(texts: string[]) {
	return new Uint8Array(await writeXlsxFile([texts], { columns: texts.map(() => ({ width: 5 })) }).toArrayBuffer());
}

/** Twelve columns, which are wider than a landscape page, under a merged title. The total has no saved result. */
export async function createWideXlsx() {
	const months = createIndexes(12).map((index) => index + 1);
	const rows = [
		[{ value: "Doanh thu năm", columnSpan: 12, align: "center" as const, fontWeight: "bold" as const }],
		months.map((month) => ({ value: `Tháng ${month}`, backgroundColor: "#DDE5FF", borderStyle: "thin" as const })),
		months.map((month) => ({ value: month * 1_250_000, format: "#,##0 ₫", borderStyle: "thin" as const })),
		[{ type: "Formula" as const, value: "SUM(A3:L3)" }],
	];
	return new Uint8Array(await writeXlsxFile(rows, { columns: months.map(() => ({ width: 18 })) }).toArrayBuffer());
}

/** A title slide, a hidden slide and a slide with a red bar chart, each 10 by 5.625 inches. */
export async function createPptx() {
	const presentation = new PptxGenJS();
	const box = { x: 1, y: 1, w: 8, h: 3.5 };
	presentation.addSlide().addText("Kế hoạch năm", { ...box, fontSize: 44 });
	Object.assign(presentation.addSlide(), { hidden: true }).addText("Bản nháp", box);
	presentation
		.addSlide()
		.addChart("bar", [{ name: "Quý", labels: ["I"], values: [9] }], { ...box, chartColors: ["FF0000"] });
	return (await presentation.write({ outputType: "uint8array" })) as Uint8Array;
}

/** One picture that is linked to url instead of embedded. */
export async function createLinkedPicturePptx(url: string) {
	const presentation = new PptxGenJS();
	presentation.addSlide().addImage({ data: "image/png;base64,AAAA", w: 2, h: 2 });
	const bytes = (await presentation.write({ outputType: "uint8array" })) as Uint8Array;
	return editPart(bytes, "ppt/slides/_rels/slide1.xml.rels", (xml) =>
		xml.replace(/Target="\.\.\/media[^"]+"/, `Target="${url}" TargetMode="External"`),
	);
}
