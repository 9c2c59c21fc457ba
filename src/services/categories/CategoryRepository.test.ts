import { addTestDocument } from "@test/addTestDocument";
import { createTestServices } from "@test/createTestServices";
import { forEachStorageFault } from "@test/forEachStorageFault";

const INVOICES = { id: "11111111-1111-4111-8111-111111111111", name: "Hóa đơn", color: "green" } as const;
const CONTRACTS = { id: "22222222-2222-4222-8222-222222222222", name: "Hợp đồng", color: "violet" } as const;

test("a renamed and recoloured category keeps its position after a restart", async () => {
	const { categories, platform } = await createTestServices();
	await categories.saveCategory(INVOICES);
	await categories.saveCategory(CONTRACTS);
	await categories.saveCategory({ ...INVOICES, name: " Thuế  2027 ", color: "red" });
	const restarted = await createTestServices(platform);
	expect(restarted.categories.store.getState()).toEqual([{ ...INVOICES, name: "Thuế 2027", color: "red" }, CONTRACTS]);
});

test("a name that differs only in case and Unicode form is refused", async () => {
	const { categories } = await createTestServices();
	await categories.saveCategory(INVOICES);
	const saving = categories.saveCategory({ ...CONTRACTS, name: "HÓA ĐƠN".normalize("NFD") });
	await expect(saving).rejects.toMatchObject({ code: "categoryNameTaken" });
});

test("deleting a category keeps its documents", async () => {
	const services = await createTestServices();
	await services.categories.saveCategory(INVOICES);
	const { id } = await addTestDocument(services);
	await services.documents.setCategory([id], INVOICES.id);
	await services.categories.deleteCategory(INVOICES.id);
	const restarted = await createTestServices(services.platform);
	expect(restarted.categories.store.getState()).toEqual([]);
	expect(restarted.documents.getDocument(id).title).toBe("Hợp đồng");
});

test("a document's category and pin survive the loss of the index", async () => {
	const services = await createTestServices();
	const { id, updatedAt } = await addTestDocument(services);
	await services.documents.setCategory([id], INVOICES.id);
	await services.documents.updateDocument(id, { isPinned: true });
	services.platform.keyValueStores.deleteStore("document-index");
	const restarted = await createTestServices(services.platform);
	expect(restarted.documents.getDocument(id)).toMatchObject({ categoryId: INVOICES.id, isPinned: true, updatedAt });
});

test("a category file of a later format is not overwritten", async () => {
	const { platform } = await createTestServices();
	await platform.files.writeText("categories/metadata-1.json", '{"formatVersion":2}');
	const { categories } = await createTestServices(platform);
	await expect(categories.saveCategory(INVOICES)).rejects.toThrow("formatVersion");
	expect(await platform.files.listPaths()).toEqual(["categories/metadata-1.json"]);
});

test.each(["crash", "fullDisk"] as const)("a %s while saving a category keeps the others", (fault) =>
	forEachStorageFault(fault, {
		prepareState: ({ categories }) => categories.saveCategory(INVOICES),
		runOperation: ({ categories }) => categories.saveCategory(CONTRACTS),
		verifyState: async ({ categories }) => expect(categories.store.getState()[0]).toEqual(INVOICES),
	}),
);
