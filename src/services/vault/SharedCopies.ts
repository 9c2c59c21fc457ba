import { createFileName } from "@/domain/text/createFileName";
import { createId } from "@/lib/createId";
import type { DevicePlatform } from "@/platform/DevicePlatform";
import { assertFreeSpace } from "@/services/storage/assertFreeSpace";
import { createPlaintextStreams } from "./FileStreams";
import type { VaultSession } from "./VaultSession";
import { SHARED_COPY_DIRECTORY } from "./vaultPaths";

/** The decrypted PDFs that the user sends to other apps. */
export class SharedCopies {
	private isSharing = false;

	constructor(private readonly device: Pick<DevicePlatform, "files" | "share">) {}

	/** The copy outlives the share sheet, because the receiving app can open it after the sheet has closed. */
	async shareDocument({ cipher, services }: VaultSession, documentId: string): Promise<void> {
		const { files, share } = this.device;
		const { pdfPath, title } = services.documents.getDocument(documentId);
		const directory = `${SHARED_COPY_DIRECTORY}/${createId()}`;
		const path = `${directory}/${createFileName(title, "pdf")}`;
		await assertFreeSpace(files);
		this.isSharing = true;
		try {
			await createPlaintextStreams(files).writeFile(path, await cipher.openFile(pdfPath));
			await share.shareFile({ path, mimeType: "application/pdf" });
		} catch (error) {
			await files.deletePath(directory);
			throw error;
		} finally {
			this.isSharing = false;
		}
	}

	/** Does nothing during a share, because Android's share sheet itself locks the vault. */
	async deleteCopies(): Promise<void> {
		if (!this.isSharing) await this.device.files.deletePath(SHARED_COPY_DIRECTORY);
	}
}
