import { grayscale } from "@cantoo/pdf-lib";
import { annotateTestPdf, importPdfBytes } from "@test/annotateTestPdf";
import { createTestServices } from "@test/createTestServices";
import { drawTestPdf } from "@test/drawTestPdf";
import { createTextPdf, JOB_CONTEXT } from "@test/importTestPdf";
import { readPdfTexts } from "@test/inspectPdf";
import {
	dumpPdf,
	formatStream,
	formatTextContent,
	HELVETICA_RESOURCE,
	writeOnePagePdf,
	writeRawPdf,
} from "@test/pdfDocuments";
import encodeQR from "qr";
import { createNote, createRedaction } from "@/domain/annotation/createAnnotations";
import { findTextCandidates } from "@/domain/redaction/findTextCandidates";
import { findRepetitions } from "./findRedactionCandidates";
import { verifyRedaction } from "./verifyRedaction";

const PAGE_ENTRIES = "/Type /Page /Parent 2 0 R /MediaBox [0 0 400 200] /Resources 7 0 R";
const LEAKY_PDF = writeRawPdf(
	{
		1: `<</Type /Catalog /Pages 2 0 R /Outlines 8 0 R /Metadata 10 0 R /AcroForm <</Fields [11 0 R 12 0 R]>>
			/StructTreeRoot <</Type /StructTreeRoot /K <</S /P /Pg 3 0 R /ActualText (Zebulon)>>>>
			/Names <</Dests <</Names [(about-zebulon) [3 0 R /Fit]]>> /EmbeddedFiles <</Names [(a) <</EF <</F 10 0 R>>>>]>>>>>>`,
		2: "<</Type /Pages /Kids [3 0 R 5 0 R] /Count 2>>",
		3: `<<${PAGE_ENTRIES} /Contents 4 0 R /Annots [11 0 R <</Subtype /Text /Rect [0 0 9 9] /Contents (Zebulon)>>]>>`,
		4: formatStream("/Body Do"),
		5: `<<${PAGE_ENTRIES} /Contents 6 0 R /Annots [12 0 R
			<</Subtype /Text /Rect [0 0 9 9] /Contents (Ask Zebulon) /RC 10 0 R>>
			<</Subtype /FileAttachment /Rect [0 0 9 9] /FS <</EF <</F 10 0 R>>>>>>
			<</Subtype /Link /Rect [0 0 9 9] /A <</S /URI /URI (mailto:zebulon@example.com)>>>>]>>`,
		6: formatStream(formatTextContent("Second page")),
		7: `<<${HELVETICA_RESOURCE} /XObject <</Body 13 0 R>>>>`,
		8: "<</First 9 0 R /Last 9 0 R>>",
		9: "<</Title (About Zebulon) /Parent 8 0 R /Dest [3 0 R /Fit]>>",
		10: formatStream("<title>Zebulon</title>"),
		11: "<</Subtype /Widget /FT /Tx /T (name) /V (Zebulon) /F 2 /Rect [0 0 90 20]>>",
		12: "<</Subtype /Widget /FT /Tx /T (copy) /V (Zebulon) /F 2 /Rect [0 0 90 20] /AP <</N 13 0 R>>>>",
		13: formatStream(
			formatTextContent("Client Zebulon pays"),
			`/Subtype /Form /BBox [0 0 400 200] /Resources <<${HELVETICA_RESOURCE}>>`,
		),
		14: formatStream(formatTextContent("Zebulon in an earlier revision")),
	},
	"/Info <</Title (Zebulon)>>",
);

function redactPhrase(phrase) {
	return ([page]) => findTextCandidates(page, [phrase])[0].rects.map((rect) => createRedaction(page, rect));
}

describe("a redacted word", () => {
	const redactLeakyPdf = () => annotateTestPdf(LEAKY_PDF, redactPhrase("zebulon"), { title: "CV_Zebulon (redacted)" });

	test("is not found in the text, while the other words are", async () => {
		const texts = await readPdfTexts((await redactLeakyPdf()).bytes);
		expect(texts.join(" ").split(/\s/)).toEqual(["Client", "pays", "Second", "page"]);
	});

	test("is in no decoded stream or string", async () => {
		expect(await dumpPdf((await redactLeakyPdf()).bytes)).not.toMatch(/zebulon/i);
	});

	test("is masked in an outline title", async () => {
		expect(await dumpPdf((await redactLeakyPdf()).bytes)).toContain("About •••");
	});

	test("is masked in the new title", async () => {
		expect((await redactLeakyPdf()).document.title).toBe("CV_••• (redacted)");
	});

	test("is not in the stored pages", async () => {
		const { services, document } = await redactLeakyPdf();
		expect(await services.platform.files.readText(document.pagesPath)).not.toMatch(/zebulon/i);
	});
});

test("a number that the page's text has misread is masked in the title", async () => {
	const source = await createTextPdf({ pageTexts: ["Số 079I90001284"] });
	const { document } = await annotateTestPdf(source, redactPhrase("079I90001284"), { title: "CCCD_079190001234" });
	expect(document.title).toBe("CCCD_•••");
});

test("a word that only OCR can read on a page with other text is masked in the title", async () => {
	const redactPicture = ([page], services) => {
		services.platform.ocr.text = "Zebulon";
		return [createRedaction(page, { x: 0, y: 0, w: 60, h: 20 })];
	};
	const { document } = await annotateTestPdf(await createTextPdf(), redactPicture, { title: "CV Zebulon" });
	expect(document.title).toBe("CV •••");
});

test("a word that a box covers partly is removed from the text", async () => {
	const redactWordStart = ([page]) => [createRedaction(page, { x: 80, y: 80, w: 10, h: 30 })];
	const { bytes } = await annotateTestPdf(LEAKY_PDF, redactWordStart);
	expect((await readPdfTexts(bytes))[0].split(/\s/)).toEqual(["Client", "pays"]);
});

test.each([
	["beside the box, although OCR misreads it", "200 185", "Zebu1on"],
	["far from the box", "200 20", "Zebulon"],
])("a printed word is removed from an invisible text layer that has it %s", async (_, position, recognizedText) => {
	const source = writeOnePagePdf({ content: `BT 3 Tr /F1 12 Tf ${position} Td (Zebulon) Tj ET` });
	const redactPrintedWord = ([page], services) => {
		services.platform.ocr.text = recognizedText;
		return [createRedaction(page, { x: 0, y: 0, w: 60, h: 20 })];
	};
	expect(await readPdfTexts((await annotateTestPdf(source, redactPrintedWord)).bytes)).toEqual([""]);
});

test("a redacted copy of a protected document keeps its password", async () => {
	const source = await createTextPdf({ pageTexts: ["Điều khoản"], password: "mật khẩu" });
	const { bytes } = await annotateTestPdf(source, redactPhrase("khoan"), { password: "mật khẩu" });
	await expect(readPdfTexts(bytes)).rejects.toMatchObject({ code: "pdfPasswordRequired" });
});

test("a new mark under a box is refused", async () => {
	const result = annotateTestPdf(LEAKY_PDF, ([page]) => [
		createNote(page, { x: 50, y: 50 }, "Secret"),
		createRedaction(page, { x: 0, y: 0, w: 99, h: 99 }),
	]);
	await expect(result).rejects.toMatchObject({ code: "redactionCoversMark" });
});

test.each([
	["text under a black box", { content: `${formatTextContent("Zebulon")} 0 0 400 200 re f` }],
	["a box that is not black", {}],
	["a term in a string", { content: "0 0 400 200 re f", catalog: "/Note (Zebulon)" }],
])("verification rejects %s", async (_, pdfParts) => {
	const annotations = [{ kind: "redact", page: 0, rect: { x: 10, y: 70, w: 120, h: 50 } }];
	const output = { bytes: writeOnePagePdf(pdfParts), annotations, terms: ["zebulon"] };
	await expect(verifyRedaction(await createTestServices(), output, JOB_CONTEXT.signal)).rejects.toMatchObject({
		code: "redactionUnverified",
	});
});

describe("repetitions of a redacted number", () => {
	async function findNumberRepetitions(bytes) {
		const services = await createTestServices();
		const pages = await importPdfBytes(services, bytes);
		return findRepetitions(services, { pages, annotations: redactPhrase("079190001234")(pages) }, JOB_CONTEXT.signal);
	}

	function createQrPdf(qrText) {
		return drawTestPdf((page) => {
			page.drawText("Số 079190001234", { x: 20, y: 100 });
			const modules = encodeQR(qrText, "raw").flatMap((row, y) =>
				row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1Z` : "")),
			);
			page.drawSvgPath(modules.join(""), { x: 280, y: 180, scale: 3, color: grayscale(0) });
		});
	}

	test("include a QR code that has it", async () => {
		expect(await findNumberRepetitions(await createQrPdf("079190001234||Lan"))).toMatchObject([{ kind: "qrCode" }]);
	});

	test("exclude a QR code with other content", async () => {
		expect(await findNumberRepetitions(await createQrPdf("https://example.com"))).toEqual([]);
	});

	test("include a machine-readable zone on another page", async () => {
		const bytes = await createTextPdf({ pageTexts: ["Số 079190001234", "IDVNM1900012345079190001234<<7"] });
		expect(await findNumberRepetitions(bytes)).toMatchObject([{ kind: "machineReadableZone", pageIndex: 1 }]);
	});

	test("include the number with other grouping", async () => {
		const bytes = await createTextPdf({ pageTexts: ["Số 079190001234", "CCCD 079.190.001.234"] });
		expect(await findNumberRepetitions(bytes)).toMatchObject([{ kind: "match", pageIndex: 1 }]);
	});
});
