import { addTestDocument } from "@test/addTestDocument";
import { createTestServices } from "@test/createTestServices";
import { JOB_CONTEXT } from "@test/importTestPdf";
import { unzipSync } from "fflate";
import { CancellationError } from "@/lib/cancellation";
import { createDocumentArchive } from "./createDocumentArchive";

async function addTwoDocuments() {
	const services = await createTestServices();
	return { services, documents: [await addTestDocument(services), await addTestDocument(services)] };
}

test("documents with one title get distinct entries", async () => {
	const { services, documents } = await addTwoDocuments();
	const { path } = await createDocumentArchive(services, { documents }, JOB_CONTEXT);
	const entries = unzipSync(await services.platform.files.readBytes(path));
	expect(Object.keys(entries)).toEqual(["1 - Hợp đồng.pdf", "2 - Hợp đồng.pdf"]);
});

test("a cancelled archive leaves no partial file", async () => {
	const { services, documents } = await addTwoDocuments();
	const expectedPaths = await services.platform.files.listPaths();
	const controller = new AbortController();
	const reportProgress = (completedCount) => completedCount === 1 && controller.abort();
	const archiving = createDocumentArchive(services, { documents }, { signal: controller.signal, reportProgress });
	await expect(archiving).rejects.toThrow(CancellationError);
	expect(await services.platform.files.listPaths()).toEqual(expectedPaths);
});
