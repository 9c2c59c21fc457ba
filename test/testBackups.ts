import { strFromU8, strToU8, type Unzipped, unzipSync, zipSync } from "fflate";
import { createId } from "@/lib/createId";
import { createBackup } from "@/services/backup/createBackup";
import { restoreBackup } from "@/services/backup/restoreBackup";
import { createSignature } from "@/services/signatures/signatureFiles";
import { addTestDocument } from "./addTestDocument";
import { createTestServices, type TestServices } from "./createTestServices";
import { JOB_CONTEXT } from "./importTestPdf";

/** Returns services with a pinned document in a category, a second document and a signature. */
export async function createTestLibrary() {
	const services = await createTestServices();
	const categoryId = createId();
	await services.categories.saveCategory({ id: categoryId, name: "Thuế", color: "green" });
	const { id } = await addTestDocument(services, { title: "Tờ khai" });
	await services.documents.setCategory([id], categoryId);
	const document = await services.documents.updateDocument(id, { isPinned: true });
	await addTestDocument(services);
	const drawing = { svgPath: "M1 1L9 9", pathSize: { width: 10, height: 10 }, strokeWidth: 2, color: "#000000" };
	await createSignature(services, { name: "Hà", drawing, pngBytes: strToU8("png") });
	return { services, document };
}

export async function createBackupBytes(services: TestServices) {
	await createBackup(services, "picked", JOB_CONTEXT);
	const { files } = services.platform.externalStorage;
	const [uri] = await files.listPaths();
	return files.readBytes(uri);
}

export async function restoreBytes(services: TestServices, bytes: Uint8Array, context = JOB_CONTEXT) {
	await services.platform.externalStorage.files.writeBytes("backup.zip", bytes);
	return restoreBackup(services, "backup.zip", context);
}

/** Returns a changed archive with valid checksums. */
export function editArchive(bytes: Uint8Array, editEntries: (entries: Unzipped) => void) {
	const entries = unzipSync(bytes);
	editEntries(entries);
	return zipSync(entries);
}

export function replaceEntryText(bytes: Uint8Array, name: string, searchText: string, replacement: string) {
	return editArchive(bytes, (entries) => {
		entries[name] = strToU8(strFromU8(entries[name]).replace(searchText, replacement));
	});
}
