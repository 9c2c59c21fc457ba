import { createTestServices } from "@test/createTestServices";
import signatureFixture from "@test/fixtures/signature-v1.json";
import { forEachStorageFault } from "@test/forEachStorageFault";
import { createSignature, deleteSignature, listSignatures, renameSignature } from "./signatureFiles";

const INPUT = { name: "Chữ ký 1", drawing: signatureFixture.signature, pngBytes: Uint8Array.of(1) };

test("a version 1 signature opens", async () => {
	const services = await createTestServices();
	await services.platform.files.writeText(
		`signatures/${signatureFixture.signature.id}/metadata-1.json`,
		JSON.stringify(signatureFixture),
	);
	expect(await listSignatures(services)).toEqual([signatureFixture.signature]);
});

test("a crash during a rename keeps the signature under one of its names", () =>
	forEachStorageFault("crash", {
		prepareState: (services) => createSignature(services, INPUT),
		runOperation: (services, { id }) => renameSignature(services, id, "Ký nháy"),
		verifyState: async (services) => {
			expect(await listSignatures(services)).toMatchObject([{ name: expect.stringMatching(/^(Chữ ký 1|Ký nháy)$/) }]);
		},
	}));

test("deleting a signature deletes its image", async () => {
	const services = await createTestServices();
	const { id, pngPath } = await createSignature(services, INPUT);
	await deleteSignature(services, id);
	expect(await services.platform.files.getFileSize(pngPath)).toBeNull();
});
