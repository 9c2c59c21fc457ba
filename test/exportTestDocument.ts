import { strFromU8, unzipSync } from "fflate";
import type { DocumentRecord } from "@/domain/document";
import { getBaseName } from "@/lib/getBaseName";
import { createIndexes } from "@/lib/math";
import type { ExportInput } from "@/services/export/ExportInput";
import { exportDocument } from "@/services/export/exportDocument";
import { addTestDocument } from "./addTestDocument";
import { createTestServices, type TestServices } from "./createTestServices";
import { JOB_CONTEXT } from "./importTestPdf";

type ExportOptions = Partial<ExportInput> & Pick<ExportInput, "format">;

/** Exports every page unless options names some. */
export async function exportTestDocument(
	services: TestServices,
	document: DocumentRecord,
	options: ExportOptions,
	context = JOB_CONTEXT,
) {
	const input = {
		documentId: document.id,
		name: document.title,
		pageIndexes: createIndexes(document.pageCount),
		sheetNames: { table: "Table", text: "Text" },
		...options,
	};
	const { path, mimeType } = await exportDocument(services, input, context);
	return { fileName: getBaseName(path), mimeType, bytes: await services.platform.files.readBytes(path) };
}

/** Exports a document named "Hợp đồng" with one monospaced page per entry of pageTexts. */
export async function exportPageTexts(pageTexts: string[], options: ExportOptions) {
	const services = await createTestServices();
	return exportTestDocument(services, await addTestDocument(services, { pageTexts }), options);
}

export function readZipText(zipBytes: Uint8Array, entryName: string): string {
	return strFromU8(unzipSync(zipBytes)[entryName]);
}

/** Returns the first group of each match of pattern. */
export function listMatches(text: string, pattern: RegExp): string[] {
	return [...text.matchAll(pattern)].map((match) => match[1]);
}
