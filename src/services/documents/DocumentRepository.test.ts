import { addTestDocument, createTextWriter } from "@test/addTestDocument";
import { createTestServices, type TestServices } from "@test/createTestServices";
import { forEachStorageFault } from "@test/forEachStorageFault";
import { listUnreferencedPaths } from "@test/listUnreferencedPaths";

function listTitles(services: TestServices) {
	return services.documents.store.getState().documents.map((document) => document.title);
}

test("a lost index is rebuilt from the directories", async () => {
	const services = await createTestServices();
	await addTestDocument(services, { title: "Hóa đơn" });
	services.platform.keyValueStores.logsByStoreId.clear();
	expect(listTitles(await createTestServices(services.platform))).toEqual(["Hóa đơn"]);
});

test("a title is stored in NFC on one line", async () => {
	const services = await createTestServices();
	const document = await addTestDocument(services, { title: " Hóa\n đơn ".normalize("NFD") });
	expect(document.title).toBe("Hóa đơn");
});

test("a document with damaged metadata keeps its files", async () => {
	const services = await createTestServices();
	const { id, pdfPath } = await addTestDocument(services);
	await services.platform.files.writeText(`documents/${id}/metadata-2.json`, "{");
	const { platform } = await createTestServices(services.platform);
	expect(await platform.files.listPaths()).toContain(pdfPath);
});

test("a document of 201 pages is refused", async () => {
	const services = await createTestServices();
	await expect(addTestDocument(services, { pageTexts: Array(201).fill("") })).rejects.toMatchObject({
		code: "tooManyPages",
	});
});

test("replacing content deletes the replaced PDF", async () => {
	const services = await createTestServices();
	const { id, pdfPath } = await addTestDocument(services);
	await services.documents.replaceContent(id, createTextWriter(services, ["Điều 2"]));
	expect(await services.platform.files.getFileSize(pdfPath)).toBeNull();
});

test("a document can be removed on a full disk", async () => {
	const services = await createTestServices();
	const { id } = await addTestDocument(services);
	services.platform.files.injectFault("fullDisk", 0);
	await services.documents.removeDocument(id);
	expect(await services.platform.files.listPaths()).toEqual([]);
});

test("removing a document erases its title from the key-value log", async () => {
	const services = await createTestServices();
	const { id } = await addTestDocument(services, { title: "MARKER" });
	await services.documents.removeDocument(id);
	expect(JSON.stringify([...services.platform.keyValueStores.logsByStoreId])).not.toContain("MARKER");
});

test("a batch of three documents writes the index once", async () => {
	const services = await createTestServices();
	await services.documents.runBatch(async () => {
		for (const title of ["Một", "Hai", "Ba"]) await addTestDocument(services, { title });
	});
	expect(services.platform.keyValueStores.logsByStoreId.get("document-index")).toHaveLength(1);
});

test("a launch finds the documents of an unfinished batch", async () => {
	const services = await createTestServices();
	const titles = await services.documents.runBatch(async () => {
		await addTestDocument(services, { title: "Phần 1" });
		return listTitles(await createTestServices(services.platform));
	});
	expect(titles).toEqual(["Phần 1"]);
});

describe.each(["crash", "fullDisk"] as const)("%s at each storage change", (fault) => {
	test("creation leaves a complete document or no file", async () => {
		await forEachStorageFault(fault, {
			prepareState: async () => undefined,
			runOperation: (services) => addTestDocument(services),
			verifyState: async (services) => {
				const fileCount = (await services.platform.files.listPaths()).length;
				expect([
					[0, 0],
					[1, 4],
				]).toContainEqual([listTitles(services).length, fileCount]);
			},
		});
	});

	test("replacement leaves only the old or the new pages", async () => {
		await forEachStorageFault(fault, {
			prepareState: (services) => addTestDocument(services, { pageTexts: ["old"] }),
			runOperation: (services, { id }) => services.documents.replaceContent(id, createTextWriter(services, ["new"])),
			verifyState: async (services, { id }) => {
				const [page] = await services.documents.readPages(id);
				expect(["old", "new"]).toContain(page.ocrText);
				expect(await listUnreferencedPaths(services)).toEqual([]);
			},
		});
	});
});
