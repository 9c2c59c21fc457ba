import type { Annotation } from "@/domain/annotation/Annotation";
import { createHighlight, createRedaction } from "@/domain/annotation/createAnnotations";
import type { DocumentRecord, Page } from "@/domain/document";
import type { ExportFormat } from "@/domain/export/ExportFormat";
import { createIndexes } from "@/lib/math";
import { applyAnnotations } from "@/services/annotation/applyAnnotations";
import { convertPhotos, stagePhoto } from "@/services/conversion/convertPhotos";
import { exportDocument } from "@/services/export/exportDocument";
import { runWithTemporaryFile } from "@/services/storage/temporaryFiles";
import { compressDocument } from "@/services/tools/compressDocument";
import { cropPages } from "@/services/tools/cropPages";
import { copyWithPassword, flattenDocument, numberPages, removeDocumentMetadata } from "@/services/tools/documentEdits";
import { extractPages } from "@/services/tools/extractPages";
import { insertPages } from "@/services/tools/insertPages";
import { makeDocumentSearchable } from "@/services/tools/makeDocumentSearchable";
import { mergeDocuments } from "@/services/tools/mergeDocuments";
import { rotatePages } from "@/services/tools/rotatePages";
import { splitDocument } from "@/services/tools/splitDocument";
import type { ToolInput } from "@/services/tools/ToolInput";
import { watermarkDocument } from "@/services/tools/watermarkDocument";
import type { TestServices } from "./createTestServices";
import { JOB_CONTEXT } from "./importTestPdf";
import { createTestPhoto } from "./scanDrafts";

export const TOOL_PASSWORD = "mật khẩu";

const CROP_AREA = { x: 0, y: 0, w: 0.5, h: 0.25 };
const MARK_RECT = { x: 15, y: 28, w: 28, h: 16 };
const SHEET_NAMES = { table: "Bảng", text: "Văn bản" };
export const WATERMARK = { text: "BẢN SAO", color: "#FF0000", opacity: 0.3, layout: "diagonal", scale: 0.8 } as const;
const NUMBERING = { edge: "bottom", alignment: "end", template: "{page}", firstPageIndex: 0, firstNumber: 1 } as const;

/** pageIndexes lists every page. Merge and Insert combine the document with itself. */
type RunnerInput = ToolInput & { pageIndexes: number[] };
export type ToolRunner = (services: TestServices, input: RunnerInput) => Promise<unknown>;

export function createRunnerInput({ id, pageCount }: DocumentRecord): RunnerInput {
	return { documentId: id, title: "Bản sao", pageIndexes: createIndexes(pageCount) };
}

function createAnnotationRunner(createAnnotation: (page: Page) => Annotation): ToolRunner {
	return async (services, input) => {
		const annotations = (await services.documents.readPages(input.documentId)).map(createAnnotation);
		return applyAnnotations(services, { ...input, annotations }, JOB_CONTEXT);
	};
}

function createExportRunner(format: ExportFormat): ToolRunner {
	return (services, input) =>
		exportDocument(services, { ...input, format, name: input.title, sheetNames: SHEET_NAMES }, JOB_CONTEXT);
}

/** One call of each tool's service, for the storage fault test and bench:app. */
export const TOOL_RUNNERS: Record<string, ToolRunner> = {
	merge: (services, input) =>
		mergeDocuments(services, { ...input, documentIds: [input.documentId, input.documentId] }, JOB_CONTEXT),
	split: (services, { documentId, title, pageIndexes }) => {
		const parts = pageIndexes.map((pageIndex) => ({ title, firstIndex: pageIndex, lastIndex: pageIndex }));
		return splitDocument(services, { documentId, parts }, JOB_CONTEXT);
	},
	"extract, delete, reorder": (services, input) => extractPages(services, input, JOB_CONTEXT),
	insert: (services, input) => insertPages(services, { ...input, source: input, pageIndex: 0 }, JOB_CONTEXT),
	rotate: (services, input) => rotatePages(services, { ...input, rotation: 90 }, JOB_CONTEXT),
	crop: (services, input) => {
		const areas = input.pageIndexes.map(() => CROP_AREA);
		return cropPages(services, { ...input, areas, keepsHiddenContent: false }, JOB_CONTEXT);
	},
	watermark: (services, input) => watermarkDocument(services, { ...input, options: WATERMARK }, JOB_CONTEXT),
	"page numbers": (services, input) => numberPages(services, { ...input, options: NUMBERING }, JOB_CONTEXT),
	flatten: (services, input) => flattenDocument(services, input, JOB_CONTEXT),
	password: (services, input) => copyWithPassword(services, { ...input, password: TOOL_PASSWORD }, JOB_CONTEXT),
	unlock: (services, input) => copyWithPassword(services, { ...input, password: null }, JOB_CONTEXT),
	"remove metadata": (services, input) => removeDocumentMetadata(services, input, JOB_CONTEXT),
	compress: (services, input) => compressDocument(services, { ...input, level: "medium" }, JOB_CONTEXT),
	"make searchable": (services, input) => makeDocumentSearchable(services, { ...input, scope: "all" }, JOB_CONTEXT),
	annotate: createAnnotationRunner((page) => createHighlight(page, [MARK_RECT], "#FFE066")),
	redact: createAnnotationRunner((page) => createRedaction(page, MARK_RECT)),
	"export Word": createExportRunner("docx"),
	"export Excel": createExportRunner("xlsx"),
	"export PowerPoint": createExportRunner("pptx"),
	"export JPG": createExportRunner("jpg"),
	"JPG to PDF": (services, { title, pageIndexes }) => {
		const { files, fileTransfer, skia } = services.platform;
		const { uri } = fileTransfer.addExternalFile("photo.jpg", createTestPhoto(skia));
		return runWithTemporaryFile(files, "photos", async (directory) => {
			const photos = [];
			for (const _pageIndex of pageIndexes) photos.push(await stagePhoto(services, uri, directory));
			return convertPhotos(services, { title, photos, pageFormat: "a4" }, JOB_CONTEXT);
		});
	},
};
