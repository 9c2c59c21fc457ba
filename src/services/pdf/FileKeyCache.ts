import type { DocumentRecord } from "@/domain/document";
import { readFileKey } from "@/pdf/annotation/readFileKey";
import type { DevicePlatform } from "@/platform/DevicePlatform";
import type { PasswordStore } from "./PasswordStore";

/** Keeps the file key of a protected PDF for as long as its password, because reading it loads the whole file. */
export class FileKeyCache {
	private readonly keysByPdfPath = new Map<string, Uint8Array>();

	constructor(
		private readonly platform: Pick<DevicePlatform, "crypto" | "files">,
		private readonly passwords: PasswordStore,
	) {
		passwords.addAccessListener((readablePdfPaths) => {
			for (const pdfPath of this.keysByPdfPath.keys()) {
				if (!readablePdfPaths.has(pdfPath)) this.keysByPdfPath.delete(pdfPath);
			}
		});
	}

	/** Rejects with the code "pdfPasswordRequired" if document is locked. */
	async loadFileKey(document: DocumentRecord): Promise<Uint8Array> {
		const { crypto, files } = this.platform;
		const { pdfPath } = document;
		const options = { crypto, password: this.passwords.getPassword(document) };
		const fileKey = this.keysByPdfPath.get(pdfPath) ?? (await readFileKey(await files.readBytes(pdfPath), options));
		if (!this.passwords.isLocked(document)) this.keysByPdfPath.set(pdfPath, fileKey);
		return fileKey;
	}
}
