import { createTestServices } from "@test/createTestServices";
import { drawTestPdf } from "@test/drawTestPdf";
import { readPdfTexts } from "@test/inspectPdf";

function createProtectedPdf(userPassword) {
	return drawTestPdf((page) => {
		page.drawText("Bí mật", { x: 20, y: 100 });
		page.doc.encrypt({ userPassword, ownerPassword: "owner" });
	});
}

/** Appends 20 pages that each have a 500 kB content stream. */
function createLargePdf() {
	return drawTestPdf(({ doc }) => {
		for (let pageIndex = 1; pageIndex <= 20; pageIndex++) {
			const page = doc.addPage([400, 200]);
			page.node.addContentStream(doc.context.register(doc.context.stream(new Uint8Array(500_000).fill(32))));
			page.drawText(`Page ${pageIndex}`, { x: 20, y: 100 });
		}
	});
}

async function readFirstLine(pdf, pageIndex) {
	return (await pdf.readPageText(pageIndex)).blocks[0].lines[0].text;
}

test("a protected PDF requires a password", async () => {
	await expect(readPdfTexts(await createProtectedPdf("mật khẩu"))).rejects.toMatchObject({
		code: "pdfPasswordRequired",
	});
});

test("a wrong password is reported as incorrect", async () => {
	await expect(readPdfTexts(await createProtectedPdf("mật khẩu"), "mat khau")).rejects.toMatchObject({
		code: "pdfPasswordIncorrect",
	});
});

test("a password typed with combining marks opens the PDF", async () => {
	expect(await readPdfTexts(await createProtectedPdf("mật khẩu"), "mật khẩu".normalize("NFD"))).toEqual(["Bí mật"]);
});

test("a PDF with only an owner password opens without one", async () => {
	expect(await readPdfTexts(await createProtectedPdf(""))).toEqual(["Bí mật"]);
});

test.each(["", "not a PDF", "%PDF-1.7\n1 0 obj\n<< /Type /Cat"])(
	"the content %j is reported as damaged",
	async (content) => {
		await expect(readPdfTexts(new TextEncoder().encode(content))).rejects.toMatchObject({ code: "pdfDamaged" });
	},
);

test("one page of a 10 MB file needs less than 1.5 MB of it", async () => {
	const { pdfReader, platform } = await createTestServices();
	await platform.files.writeBytes("large.pdf", await createLargePdf());
	const readRange = jest.spyOn(platform.files, "readRange");
	const text = await pdfReader.readPdf({ files: platform.files, path: "large.pdf" }, (pdf) => readFirstLine(pdf, 15));
	expect(text).toBe("Page 15");
	expect(readRange.mock.calls.reduce((sum, [, , byteCount]) => sum + byteCount, 0)).toBeLessThan(1_500_000);
});

test("a large file without its cross-reference offset is repaired", async () => {
	const { pdfReader } = await createTestServices();
	const bytes = (await createLargePdf()).subarray(0, -"startxref\n10000000\n%%EOF".length);
	expect(await pdfReader.readPdf({ bytes }, (pdf) => readFirstLine(pdf, 20))).toBe("Page 20");
});

test("an open PDF stays readable after the sandbox is killed", async () => {
	const { pdfReader, platform } = await createTestServices();
	const pdf = await pdfReader.openPdf({ bytes: await createProtectedPdf("1234"), password: "1234" });
	platform.sandboxHost.killProcess();
	expect(await readFirstLine(pdf, 0)).toBe("Bí mật");
});
