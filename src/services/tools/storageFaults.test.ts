import { createExtraction } from "@test/createExtraction";
import { drawTestPdf } from "@test/drawTestPdf";
import { createNodePdfEngine } from "@test/fakes/createNodePdfEngine";
import { forEachStorageFault } from "@test/forEachStorageFault";
import { JOB_CONTEXT } from "@test/importTestPdf";
import { listUnreferencedPaths } from "@test/listUnreferencedPaths";
import { addTestDraft, addTestPhoto, createTestPhoto, updateTestCapture } from "@test/scanDrafts";
import { createRunnerInput, TOOL_PASSWORD, TOOL_RUNNERS, WATERMARK } from "@test/toolRunners";
import { loadPdf } from "@/pdf/loadPdf";
import { listContentPaths } from "@/services/documents/documentFiles";
import { ImportQueue } from "@/services/import/ImportQueue";
import { importPdf } from "@/services/import/importPdf";
import { saveTranslationPdf } from "@/services/translation/saveTranslation";
import { insertPages } from "./insertPages";
import { recognizeDocumentText } from "./recognizeDocumentText";
import { watermarkDocument } from "./watermarkDocument";

let sourceBytes: Uint8Array;
let resetPdfEngine: () => Promise<object>;

// There are hundreds of runs, so they share one PDFium instance and render small pages.
beforeAll(async () => {
	sourceBytes = await drawTestPdf((page) => {
		page.setHeight(50);
		page.drawText("Điều 1", { x: 100, y: 10 });
		// An unfiltered stream gives Compress something to shrink.
		const { context } = page.doc;
		page.doc.addPage([400, 50]).node.addContentStream(context.register(context.stream("q Q ".repeat(500))));
	});
	const engine = await createNodePdfEngine();
	const writeRange = jest.spyOn(engine, "writeRange");
	resetPdfEngine = async () => {
		for (const [input] of writeRange.mock.calls) engine.closeFile(input);
		writeRange.mockClear();
		return engine;
	};
});

function addSourceFile({ platform }) {
	return platform.fileTransfer.addExternalFile("Hợp đồng.pdf", sourceBytes);
}

function prepareSource(services) {
	services.platform.sandboxHost.engineFactories.pdf = resetPdfEngine;
	return importPdf(services, { file: addSourceFile(services) }, JOB_CONTEXT);
}

async function importSourceFile(services, { isSplitAccepted }) {
	const queue = new ImportQueue(services, { acceptsPhotos: false });
	queue.addFiles([addSourceFile(services)]);
	if (isSplitAccepted) queue.acceptSplit(queue.store.getState()[0]);
	await queue.importQueuedFiles(JOB_CONTEXT);
	await services.pageTexts.storePendingTexts();
	expect((await queue.finishImport()).documents).toHaveLength(1);
}

const OPERATIONS = {
	...TOOL_RUNNERS,
	import: (services) => importSourceFile(services, { isSplitAccepted: false }),
	"import in parts": (services) => importSourceFile(services, { isSplitAccepted: true }),
	"saving a translation": (services, input) =>
		saveTranslationPdf(services, { ...input, language: "en", pages: [] }, JOB_CONTEXT),
	"a printed watermark": (services, input) => {
		const { files, htmlPrinter } = services.platform;
		htmlPrinter.printToPdf = (_html, _pageSetup, path) => files.writeBytes(path, sourceBytes);
		return watermarkDocument(services, { ...input, options: { ...WATERMARK, text: "机密" } }, JOB_CONTEXT);
	},
	"storing fields": ({ documents }, { documentId }) => documents.replaceExtraction(documentId, createExtraction({})),
	"text recognition": (services, input) => recognizeDocumentText(services, { ...input, scope: "all" }, JOB_CONTEXT),
};
// exportDocument.faults.test.ts covers the exports.
const OPERATION_NAMES = Object.keys(OPERATIONS).filter((name) => !name.startsWith("export"));

/** inputDraftId names the one draft whose files may remain. */
async function verifyDocuments(services, source, inputDraftId = null) {
	const { crypto, files } = services.platform;
	await services.pageTexts.storePendingTexts();
	expect(Buffer.compare(await files.readBytes(services.documents.getDocument(source.id).pdfPath), sourceBytes)).toBe(0);
	for (const document of services.documents.store.getState().documents) {
		const pages = await services.documents.readPages(document.id);
		const password = document.passwordProtected ? TOOL_PASSWORD : undefined;
		const pdf = await loadPdf(await files.readBytes(document.pdfPath), { crypto, password });
		expect(pdf.getPageCount()).toBe(pages.length);
		expect(await files.listPaths()).toEqual(expect.arrayContaining(listContentPaths(document, pages)));
	}
	const inputDraft = services.drafts.findDraft(inputDraftId);
	const unreferencedPaths = await listUnreferencedPaths(services);
	expect(unreferencedPaths.filter((path) => !(inputDraft && path.includes(inputDraft.id)))).toEqual([]);
}

describe.each(["crash", "fullDisk"])("a %s at any write", (fault) => {
	test.each(OPERATION_NAMES)("of %s keeps the source and leaves only complete documents", (name) =>
		forEachStorageFault(fault, {
			prepareState: prepareSource,
			runOperation: (services, source) => OPERATIONS[name](services, createRunnerInput(source)),
			verifyState: verifyDocuments,
		}),
	);

	test("of inserting a photo keeps the photo, in its draft or in a complete document", () =>
		forEachStorageFault(fault, {
			prepareState: async (services) => {
				const { id: draftId } = await addTestDraft(services, { photoCount: 0 });
				const photoBytes = createTestPhoto(services.platform.skia, { width: 35, height: 50 });
				const { photoPath } = await addTestPhoto(services, draftId, {}, photoBytes);
				await updateTestCapture(services, draftId, 0, { filter: "original" });
				return { source: await prepareSource(services), draftId, photoPath };
			},
			runOperation: (services, { source, draftId }) =>
				insertPages(services, { ...createRunnerInput(source), source: { draftId }, pageIndex: 0 }, JOB_CONTEXT),
			verifyState: async (services, { source, draftId, photoPath }) => {
				await verifyDocuments(services, source, draftId);
				if (services.drafts.findDraft(draftId)) expect(await services.platform.files.listPaths()).toContain(photoPath);
				else expect(services.documents.store.getState().documents.map(({ pageCount }) => pageCount)).toContain(3);
			},
		}));
});
