import { drawTestPdf } from "@test/drawTestPdf";
import { exportTestDocument } from "@test/exportTestDocument";
import { forEachStorageFault } from "@test/forEachStorageFault";
import { JOB_CONTEXT } from "@test/importTestPdf";
import { listUnreferencedPaths } from "@test/listUnreferencedPaths";
import { EXPORT_FORMATS } from "@/domain/export/ExportFormat";
import { importPdf } from "@/services/import/importPdf";

const EXPORTS = [
	...EXPORT_FORMATS.map((format) => [format, { format }]),
	["a PDF range", { format: "pdf", pageIndexes: [1] }],
	["docx with OCR", { format: "docx", recognizesText: true }],
];

/** The pages are narrow strips, which render quickly. The second has no text. */
async function importSource(services) {
	const bytes = await drawTestPdf((page) => {
		page.setHeight(30);
		page.drawText("Điều 1", { x: 100, y: 10 });
		page.doc.addPage([400, 30]);
	});
	const file = services.platform.fileTransfer.addExternalFile("Hợp đồng.pdf", bytes);
	return { bytes, document: await importPdf(services, { file }, JOB_CONTEXT) };
}

describe.each(["crash", "fullDisk"])("a %s at any write", (fault) => {
	test.each(EXPORTS)("of %s keeps the source and leaves no other file", (_name, options) =>
		forEachStorageFault(fault, {
			prepareState: importSource,
			runOperation: (services, { document }) => exportTestDocument(services, document, options),
			verifyState: async (services, { bytes, document }) => {
				const { pdfPath } = services.documents.getDocument(document.id);
				expect(Buffer.compare(await services.platform.files.readBytes(pdfPath), bytes)).toBe(0);
				expect((await services.documents.readPages(document.id))[0].ocrText).toBe("Điều 1");
				expect(await listUnreferencedPaths(services)).toEqual([]);
			},
		}),
	);
});
