import { addTestDocument } from "@test/addTestDocument";
import { createTestVault, findStoredMarker, getSession } from "@test/testVault";
import { CancellationError, yieldToEventLoop } from "@/lib/cancellation";

const TITLE = "Căn cước";

/** shareDocument resolves with the file that the receiving app reads, after the share sheet has locked the vault. */
async function prepareShare() {
	const { vault, services, platform } = await createTestVault();
	const document = await addTestDocument(services, { title: TITLE });
	const pdfBytes = await services.platform.files.readBytes(document.pdfPath);
	const receivedFiles = [];
	platform.share.shareFile = async ({ path }) => {
		platform.lifecycle.setState("background");
		await yieldToEventLoop();
		receivedFiles.push({ name: path.split("/").at(-1), bytes: await platform.files.readBytes(path) });
		platform.lifecycle.setState("active");
	};
	const shareDocument = () =>
		vault.sharedCopies.shareDocument(getSession(vault), document.id).then(() => receivedFiles[0]);
	return { vault, platform, pdfBytes, shareDocument };
}

test("another app receives the decrypted PDF under its title", async () => {
	const { pdfBytes, shareDocument } = await prepareShare();
	expect(await shareDocument()).toEqual({ name: "Căn cước.pdf", bytes: pdfBytes });
});

test.each(["lockVault", "leaveVault"])("%s after the share deletes the copy", async (methodName) => {
	const { vault, platform, shareDocument } = await prepareShare();
	await shareDocument();
	await vault[methodName]();
	expect([...findStoredMarker(platform, "%PDF"), ...findStoredMarker(platform, TITLE)]).toEqual([]);
});

test("a lock during the decryption cancels the share and leaves no copy", async () => {
	const { vault, platform, shareDocument } = await prepareShare();
	const sharing = shareDocument();
	void vault.lockVault();
	await expect(sharing).rejects.toThrow(CancellationError);
	expect(findStoredMarker(platform, TITLE)).toEqual([]);
});
