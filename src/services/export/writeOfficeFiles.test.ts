import { degrees, rgb, StandardFonts } from "@cantoo/pdf-lib";
import { createTestServices } from "@test/createTestServices";
import { drawTestPdf } from "@test/drawTestPdf";
import { exportPageTexts, exportTestDocument, listMatches, readZipText } from "@test/exportTestDocument";
import { TABLE_TEXT, TWO_COLUMN_TEXT } from "@test/exportTexts";
import { JOB_CONTEXT } from "@test/importTestPdf";
import { decodeRgbaImage } from "@test/inspectPdf";
import { unzipSync } from "fflate";
import { importPdf } from "@/services/import/importPdf";

const EMU_PER_POINT = 12_700;

async function exportDrawing(format, drawPage) {
	const services = await createTestServices();
	const file = services.platform.fileTransfer.addExternalFile("Slide.pdf", await drawTestPdf(drawPage));
	const document = await importPdf(services, { file }, JOB_CONTEXT);
	return (await exportTestDocument(services, document, { format })).bytes;
}

describe("Word", () => {
	const listTexts = (xml) => listMatches(xml, /<w:t(?: [^>]*)?>([^<]+)</g);
	const exportXml = async (pageTexts) =>
		readZipText((await exportPageTexts(pageTexts, { format: "docx" })).bytes, "word/document.xml");

	test("each text column becomes one flowing paragraph", async () => {
		expect(listTexts(await exportXml([TWO_COLUMN_TEXT]))).toEqual([
			expect.stringMatching(/^Bên bán giao đủ hàng cho bên mua tại kho .* thủ kho\.$/),
			expect.stringMatching(/^Bên mua trả đủ tiền .* đã nêu\.$/),
		]);
	});

	test("a centred title becomes a centred heading", async () => {
		const xml = await exportXml([
			`${" ".repeat(26)}BẢNG GIÁ\n\n\n${"Bên bán giao đủ hàng cho bên mua tại kho của bên mua hôm nay\n".repeat(3)}`,
		]);
		expect(xml).toMatch(/<w:pStyle w:val="Heading1"\/>((?!<\/w:p>).)*<w:jc w:val="center"\/>((?!<\/w:p>).)*BẢNG GIÁ/);
	});

	test("a table keeps its wrapped and empty cells in their columns", async () => {
		const rows = listMatches(await exportXml([TABLE_TEXT]), /<w:tr>(.*?)<\/w:tr>/g);
		const cells = rows.map((row) => listMatches(row, /<w:tc>(.*?)<\/w:tc>/g).map((cell) => listTexts(cell).join("")));
		expect(cells.slice(1, 3)).toEqual([
			["Giấy in khổ A4 loại dày", "0101234567", "=SUM(A1)", "1.250.000"],
			["Bút bi", "0309876543", "", "90.000"],
		]);
	});

	test("a table's rules decide where its rows end", async () => {
		const bytes = await exportDrawing("docx", (page) => {
			for (const [index, text] of ["Nguyễn\nVăn An", "Ba Đình\nHà Nội", "Lê Hoa", "Huế"].entries()) {
				const [x, y] = [20 + 150 * (index % 2), index < 2 ? 120 : 80];
				page.drawRectangle({ x, y, width: 150, height: 40, borderColor: rgb(0, 0, 0), borderWidth: 1 });
				page.drawText(text, { x: x + 6, y: y + 24, size: 12, lineHeight: 16 });
			}
		});
		expect(listTexts(readZipText(bytes, "word/document.xml"))).toEqual([
			"Nguyễn Văn An",
			"Ba Đình Hà Nội",
			"Lê Hoa",
			"Huế",
		]);
	});

	test("each page is a section, which starts a new page", async () => {
		expect((await exportXml(["Một", "Hai", "Ba"])).match(/<w:sectPr/g)).toHaveLength(3);
	});

	test("a page without text appears as its image", async () => {
		expect((await exportXml(["Một", ""])).match(/<w:drawing>/g)).toHaveLength(1);
	});

	test("bold 13-point Times keeps its weight and size", async () => {
		const bytes = await exportDrawing("docx", (page) => {
			const font = page.doc.embedStandardFont(StandardFonts.TimesRomanBold);
			page.drawText("the buyer pays for all goods within thirty days", { font, size: 13, x: 20, y: 150 });
		});
		expect(readZipText(bytes, "word/document.xml")).toMatch(/<w:b\/>.*<w:sz w:val="26"\/>/);
	});
});

describe("Word pictures", () => {
	const RED = rgb(0.8, 0, 0);

	async function exportXml(drawPage) {
		const bytes = await exportDrawing("docx", (page) => {
			page.setSize(595, 842);
			page.setFontSize(12);
			page.drawText("Báo cáo doanh thu", { x: 60, y: 780 });
			page.drawText("Người lập biểu", { x: 60, y: 400 });
			drawPage(page);
		});
		return readZipText(bytes, "word/document.xml");
	}

	function drawBarChart(page) {
		page.drawLine({ start: { x: 100, y: 500 }, end: { x: 400, y: 500 } });
		for (const [index, label] of ["Bắc", "Trung", "Nam"].entries()) {
			page.drawRectangle({ x: 120 + 100 * index, y: 500, width: 50, height: 100 + 50 * index, color: RED });
			page.drawText(label, { x: 130 + 100 * index, y: 485 });
		}
	}

	const listContents = (xml) =>
		listMatches(xml, /<w:t(?: [^>]*)?>([^<]+)<|<wp:inline/g).map((text) => text ?? "picture");

	test("a drawing stays between the paragraphs around it", async () => {
		const xml = await exportXml((page) => page.drawCircle({ x: 200, y: 600, size: 50, color: RED }));
		expect(listContents(xml)).toEqual(["Báo cáo doanh thu", "picture", "Người lập biểu"]);
	});

	test("a drawing keeps its printed size", async () => {
		const xml = await exportXml((page) => page.drawCircle({ x: 200, y: 600, size: 50, color: RED }));
		expect(Number(listMatches(xml, /<wp:extent cx="(\d+)"/g)[0]) / EMU_PER_POINT).toBeCloseTo(100, -1);
	});

	test("the labels of a chart stay in its picture", async () => {
		const xml = await exportXml(drawBarChart);
		expect(listContents(xml)).toEqual(["Báo cáo doanh thu", "picture", "Người lập biểu"]);
		expect(xml).toContain('descr="Bắc Trung Nam"');
	});

	test("the text of a coloured card stays editable", async () => {
		const xml = await exportXml((page) => {
			page.drawRectangle({ x: 100, y: 500, width: 255, height: 156, color: RED });
			page.drawText("Nguyễn Thị Thu Hà", { x: 120, y: 600, color: rgb(1, 1, 1) });
		});
		expect(listContents(xml)).toContain("Nguyễn Thị Thu Hà");
	});

	test("a stamp lies behind the text that it covers", async () => {
		const xml = await exportXml((page) =>
			page.drawCircle({ x: 100, y: 400, size: 50, borderColor: RED, borderWidth: 3 }),
		);
		expect(xml).toMatch(/behindDoc="1".*>Người lập biểu</);
	});

	test("a frame and shading are no pictures", async () => {
		const xml = await exportXml((page) => {
			page.drawRectangle({ x: 50, y: 300, width: 500, height: 500, borderColor: RED, borderWidth: 1 });
			page.drawRectangle({ x: 50, y: 594, width: 200, height: 22, color: RED });
			page.drawText("Tổng cộng cả năm", { x: 60, y: 600, color: rgb(1, 1, 1) });
		});
		expect(xml).not.toContain("<w:drawing>");
	});
});

describe("PowerPoint", () => {
	const SLIDE_ENTRY = "ppt/slides/slide1.xml";
	const drawWhiteOnBlack = (page) => {
		page.drawRectangle({ width: 400, height: 200, color: rgb(0, 0, 0) });
		page.drawText("Kế hoạch <2027> & ngân sách", { x: 60, y: 100, color: rgb(1, 1, 1) });
	};
	let slideBytes: Uint8Array;
	beforeAll(async () => {
		slideBytes = await exportDrawing("pptx", drawWhiteOnBlack);
	});

	test("each page becomes a slide, also without text", async () => {
		const { bytes } = await exportPageTexts(["Một", ""], { format: "pptx" });
		expect(readZipText(bytes, "ppt/presentation.xml").match(/<p:sldId /g)).toHaveLength(2);
	});

	test("text stays text, with its diacritics", () => {
		expect(listMatches(readZipText(slideBytes, SLIDE_ENTRY), /<a:t>(.*?)</g)).toEqual([
			"Kế hoạch &lt;2027&gt; &amp; ngân sách",
		]);
	});

	test("a text box starts where its text was printed", () => {
		const offsets = listMatches(readZipText(slideBytes, SLIDE_ENTRY), /<a:off x="(\d+)"/g);
		expect(Number(offsets.at(-1)) / EMU_PER_POINT).toBeCloseTo(60, 0);
	});

	test("text keeps its colour", () => {
		expect(readZipText(slideBytes, SLIDE_ENTRY)).toContain('<a:srgbClr val="FFFFFF"/>');
	});

	test("the picture behind the text does not repeat it", async () => {
		const [jpegBytes] = Object.values(unzipSync(slideBytes, { filter: ({ name }) => name.endsWith(".jpeg") }));
		const { pixels } = await decodeRgbaImage(jpegBytes);
		expect(pixels.some((value, offset) => offset % 4 === 0 && value > 32)).toBe(false);
	});

	test("sideways text is rotated", async () => {
		const bytes = await exportDrawing("pptx", (page) =>
			page.drawText("Tổng doanh thu", { x: 60, y: 20, rotate: degrees(90) }),
		);
		expect(readZipText(bytes, SLIDE_ENTRY)).toContain('rot="16200000"');
	});
});
