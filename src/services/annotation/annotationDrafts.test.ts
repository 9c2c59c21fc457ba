import { readFileSync } from "node:fs";
import { addTestDocument } from "@test/addTestDocument";
import { applyTestAnnotations, importPdfBytes } from "@test/annotateTestPdf";
import { createTestServices } from "@test/createTestServices";
import encryptedDraftFixture from "@test/fixtures/annotation-draft-encrypted-v1.json";
import version2Fixture from "@test/fixtures/annotation-draft-encrypted-v2.json";
import userPasswordFixture from "@test/fixtures/annotation-draft-user-password-v1.json";
import draftFixture from "@test/fixtures/annotation-draft-v1.json";
import { importTestPdf, JOB_CONTEXT } from "@test/importTestPdf";
import { createBackupBytes, restoreBytes } from "@test/testBackups";
import { createTestVault, getSession } from "@test/testVault";
import { strFromU8, unzipSync } from "fflate";
import { deleteDocument } from "@/services/documents/deleteDocument";
import { unlockDocument } from "@/services/pdf/unlockDocument";
import { moveDocuments } from "@/services/vault/moveDocuments";
import {
	commitAnnotationDraftFile,
	deleteAnnotationDraft,
	readAnnotationDraft,
	writeAnnotationDraft,
} from "./annotationDrafts";

async function createDraft(addDocument = addTestDocument) {
	const services = await createTestServices();
	const { id: documentId } = await addDocument(services);
	await writeAnnotationDraft(services, documentId, draftFixture.annotations);
	return { services, documentId };
}

test("a draft survives a restart", async () => {
	const { services, documentId } = await createDraft();
	expect(await readAnnotationDraft(await createTestServices(services.platform), documentId)).toEqual(
		draftFixture.annotations,
	);
});

test("a version 1 draft opens", async () => {
	const services = await createTestServices();
	const { id } = await addTestDocument(services);
	await services.platform.files.writeText(`documents/${id}/annotations/metadata-1.json`, JSON.stringify(draftFixture));
	expect(await readAnnotationDraft(services, id)).toHaveLength(6);
});

test("applying deletes the draft", async () => {
	const { services, documentId } = await createDraft(importTestPdf);
	await applyTestAnnotations(services, [{ ...draftFixture.annotations[0], documentId }]);
	expect(await readAnnotationDraft(services, documentId)).toEqual([]);
});

test("a write after the document's deletion leaves no file", async () => {
	const { services, documentId } = await createDraft();
	await deleteDocument(services, documentId);
	await Promise.allSettled([writeAnnotationDraft(services, documentId, draftFixture.annotations)]);
	expect(await services.platform.files.listDirectory("documents")).toEqual([]);
});

describe("a protected document's draft", () => {
	const password = "mật khẩu";
	const createProtectedDraft = () => createDraft((services) => importTestPdf(services, { password }));

	test("has no readable text in storage", async () => {
		const { services } = await createProtectedDraft();
		expect(Buffer.concat([...services.platform.files.bytesByPath.values()]).includes("Xem lại")).toBe(false);
	});

	test("opens with the password after a restart", async () => {
		const { services, documentId } = await createProtectedDraft();
		const restartedServices = await createTestServices(services.platform);
		await unlockDocument(restartedServices, documentId, password.normalize("NFD"));
		expect(await readAnnotationDraft(restartedServices, documentId)).toEqual(draftFixture.annotations);
	});

	test("opens after a move to the vault and back", async () => {
		const { vault } = await createTestVault();
		const { library } = vault;
		const { id } = await importTestPdf(library, { password });
		await writeAnnotationDraft(library, id, draftFixture.annotations);
		await moveDocuments(getSession(vault), { target: "vault", documentIds: [id] }, JOB_CONTEXT);
		await moveDocuments(getSession(vault), { target: "library", documentIds: [id] }, JOB_CONTEXT);
		await unlockDocument(library, id, password);
		expect(await readAnnotationDraft(library, id)).toEqual(draftFixture.annotations);
	});

	test("opens in format version 1", async () => {
		const { services, documentId } = await createProtectedDraft();
		await commitAnnotationDraftFile(services.platform.files, documentId, encryptedDraftFixture);
		expect(await readAnnotationDraft(services, documentId)).toMatchObject([{ payload: { text: "Xem lại" } }]);
	});
});

describe("the draft of a PDF with two passwords", () => {
	async function openWithUserPassword(fixtureName = "aes-256-object-streams") {
		const services = await createTestServices();
		const bytes = new Uint8Array(readFileSync(`test/fixtures/pdf/${fixtureName}.pdf`));
		const [{ documentId }] = await importPdfBytes(services, bytes, "user");
		return { services, documentId };
	}

	async function reopenWithOwnerPassword({ platform }, documentId) {
		const services = await createTestServices(platform);
		await unlockDocument(services, documentId, "owner");
		return services;
	}

	test.each(["rc4-40", "rc4-128-linearized", "aes-128-plaintext-metadata", "aes-256-object-streams"])(
		"opens with the other password under %s",
		async (fixtureName) => {
			const { services, documentId } = await openWithUserPassword(fixtureName);
			await writeAnnotationDraft(services, documentId, draftFixture.annotations);
			const ownerServices = await reopenWithOwnerPassword(services, documentId);
			expect(await readAnnotationDraft(ownerServices, documentId)).toEqual(draftFixture.annotations);
		},
	);

	test("opens in format version 2", async () => {
		const { services, documentId } = await openWithUserPassword();
		await commitAnnotationDraftFile(services.platform.files, documentId, version2Fixture);
		expect(await readAnnotationDraft(services, documentId)).toMatchObject([{ payload: { text: "Xem lại" } }]);
	});

	test("makes its backup version 2, which a release without its format refuses as too new", async () => {
		const { services, documentId } = await openWithUserPassword();
		await commitAnnotationDraftFile(services.platform.files, documentId, version2Fixture);
		const backupBytes = await createBackupBytes(services);
		expect(JSON.parse(strFromU8(unzipSync(backupBytes)["trang-backup.json"])).formatVersion).toBe(2);
	});

	test("opens after the restore of a version 2 backup", async () => {
		const services = await createTestServices();
		await restoreBytes(services, readFileSync("test/fixtures/backup-v2.zip"));
		const [{ id }] = services.documents.store.getState().documents;
		await unlockDocument(services, id, "owner");
		expect(await readAnnotationDraft(services, id)).toMatchObject([{ payload: { text: "Xem lại" } }]);
	});

	describe("in format version 1", () => {
		async function createVersion1Draft() {
			const { services, documentId } = await openWithUserPassword();
			await commitAnnotationDraftFile(services.platform.files, documentId, userPasswordFixture);
			return { services, documentId, ownerServices: await reopenWithOwnerPassword(services, documentId) };
		}

		test("is reported as locked under the other password", async () => {
			const { ownerServices, documentId } = await createVersion1Draft();
			await expect(readAnnotationDraft(ownerServices, documentId)).rejects.toMatchObject({
				code: "annotationDraftLocked",
			});
		});

		test("survives a write under the other password", async () => {
			const { services, ownerServices, documentId } = await createVersion1Draft();
			await Promise.allSettled([writeAnnotationDraft(ownerServices, documentId, draftFixture.annotations)]);
			expect(await readAnnotationDraft(services, documentId)).toMatchObject([{ payload: { text: "Xem lại" } }]);
		});

		test("opens with both passwords after it was read once", async () => {
			const { services, ownerServices, documentId } = await createVersion1Draft();
			await readAnnotationDraft(services, documentId);
			expect(await readAnnotationDraft(ownerServices, documentId)).toMatchObject([{ payload: { text: "Xem lại" } }]);
		});
	});
});

describe.each([
	["truncated", '{"formatVersion":1,"annotations":[{'],
	["in an unknown format version", '{"formatVersion":9,"annotations":[]}'],
])("a draft that is %s", (_, text) => {
	async function createUnreadableDraft() {
		const { services, documentId } = await createDraft();
		const path = `documents/${documentId}/annotations/metadata-1.json`;
		await services.platform.files.writeText(path, text);
		return { services, documentId, path };
	}

	test("is reported as damaged", async () => {
		const { services, documentId } = await createUnreadableDraft();
		await expect(readAnnotationDraft(services, documentId)).rejects.toMatchObject({ code: "annotationDraftDamaged" });
	});

	test("is not overwritten", async () => {
		const { services, documentId, path } = await createUnreadableDraft();
		await Promise.allSettled([writeAnnotationDraft(services, documentId, draftFixture.annotations)]);
		expect(await services.platform.files.readText(path)).toBe(text);
	});

	test("can be discarded", async () => {
		const { services, documentId } = await createUnreadableDraft();
		await deleteAnnotationDraft(services, documentId);
		expect(await readAnnotationDraft(services, documentId)).toEqual([]);
	});
});
