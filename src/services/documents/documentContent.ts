import type { DocumentRecord, Page } from "@/domain/document";
import { assertPageCount } from "@/domain/limits";
import { createId } from "@/lib/createId";
import type { FileStorage } from "@/platform/FileStorage";
import { createDocumentFilePath, writePageFiles } from "./documentFiles";

export type PageContent = Omit<Page, "id" | "documentId" | "index">;

/** Every path must come from createDocumentFilePath and name a completely written file. */
type DocumentContent = Pick<DocumentRecord, "pdfPath" | "searchable" | "passwordProtected"> & {
	pages: PageContent[];
};

/** Writes the PDF and images into the directory of documentId. */
export type ContentWriter = (documentId: string) => Promise<DocumentContent>;

type ContentField = Exclude<keyof DocumentContent, "pages">;
type DerivedField =
	"isTextPending" | "updatedAt" | "pageCount" | "sizeBytes" | "pagesPath" | "searchTextPath" | "thumbnailPath";

/** The fields of a record that do not follow from its content. */
type RecordFields = Omit<DocumentRecord, ContentField | DerivedField>;

/** Writes the page files of content and returns the record that commits them. */
export async function stageContent(
	files: FileStorage,
	fields: RecordFields,
	{ pages: pageContents, ...contentFields }: DocumentContent,
): Promise<DocumentRecord> {
	assertPageCount(pageContents.length);
	const sizeBytes = await files.getFileSize(contentFields.pdfPath);
	if (sizeBytes === null) throw new Error(`pdfPath ${contentFields.pdfPath} does not exist`);
	const pages = pageContents.map((page, index) => ({ ...page, id: createId(), documentId: fields.id, index }));
	const document: DocumentRecord = {
		...fields,
		...contentFields,
		updatedAt: new Date().toISOString(),
		pageCount: pages.length,
		isTextPending: pages.some((page) => page.isTextPending),
		sizeBytes,
		pagesPath: createDocumentFilePath(fields.id, "json"),
		searchTextPath: createDocumentFilePath(fields.id, "txt"),
		thumbnailPath: pages[0].thumbnailPath,
	};
	await writePageFiles(files, document, pages);
	return document;
}
