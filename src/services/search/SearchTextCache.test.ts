import { addTestDocument, createTextWriter } from "@test/addTestDocument";
import { createTestServices } from "@test/createTestServices";

async function createLibrary() {
	const services = await createTestServices();
	const document = await addTestDocument(services, { pageTexts: ["Hóa đơn", "Điều 2"] });
	const listTexts = () => [...services.searchTexts.store.getState().values()];
	return { services, document, listTexts };
}

test("no text is cached before the first search", async () => {
	const { listTexts } = await createLibrary();
	expect(listTexts()).toEqual([]);
});

test("a cached text is not read again", async () => {
	const { services } = await createLibrary();
	const readText = jest.spyOn(services.platform.files, "readText");
	await Promise.all([services.searchTexts.loadTexts(), services.searchTexts.loadTexts()]);
	expect(readText).toHaveBeenCalledTimes(1);
});

test("removing a document evicts its text", async () => {
	const { services, document, listTexts } = await createLibrary();
	await services.searchTexts.loadTexts();
	expect(listTexts()).toEqual(["hoa don\fdieu 2"]);
	await services.documents.removeDocument(document.id);
	expect(listTexts()).toEqual([]);
});

test("a document that is removed during the read is not cached", async () => {
	const { services, document, listTexts } = await createLibrary();
	jest.spyOn(services.platform.files, "readText").mockImplementationOnce(async () => {
		await services.documents.removeDocument(document.id);
		return "hoa don";
	});
	await services.searchTexts.loadTexts();
	expect(listTexts()).toEqual([]);
});

test("new content replaces the cached text", async () => {
	const { services, document, listTexts } = await createLibrary();
	await services.searchTexts.loadTexts();
	await services.documents.replaceContent(document.id, createTextWriter(services, ["Biên bản"]));
	await services.searchTexts.loadTexts();
	expect(listTexts()).toEqual(["bien ban"]);
});

test("a failed read is retried by the next load", async () => {
	const { services, listTexts } = await createLibrary();
	jest.spyOn(services.platform.files, "readText").mockRejectedValueOnce(new Error("EIO"));
	await services.searchTexts.loadTexts();
	expect(listTexts()).toEqual([null]);
	await services.searchTexts.loadTexts();
	expect(listTexts()).toEqual(["hoa don\fdieu 2"]);
});
