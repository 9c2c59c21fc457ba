import { getBaseName } from "@/lib/getBaseName";
import type { ExternalFile } from "@/platform/FilePicker";
import type { FileStorage } from "@/platform/FileStorage";
import type { OutgoingFile, ShareService } from "@/platform/ShareService";
import type { FakeFileTransfer } from "./FakeFileTransfer";

export class FakeShareService implements ShareService {
	readonly sharedFiles: OutgoingFile[] = [];
	readonly mails: { file: OutgoingFile; subject: string }[] = [];
	readonly printedPaths: string[] = [];
	/** Their bytes are in fileTransfer, so they can be imported again. */
	readonly savedFiles: ExternalFile[] = [];
	hasMailAccount = true;
	isSaveCancelled = false;

	constructor(
		private readonly files: FileStorage,
		private readonly fileTransfer: FakeFileTransfer,
	) {}

	async shareFile(file: OutgoingFile): Promise<void> {
		this.sharedFiles.push(file);
	}

	async canComposeMail(): Promise<boolean> {
		return this.hasMailAccount;
	}

	async composeMail(file: OutgoingFile, subject: string): Promise<void> {
		if (!this.hasMailAccount) throw new Error("composeMail was called while hasMailAccount is false");
		this.mails.push({ file, subject });
	}

	async printPdf(path: string): Promise<void> {
		this.printedPaths.push(path);
	}

	async saveFile({ path, mimeType }: OutgoingFile): Promise<string | null> {
		if (this.isSaveCancelled) return null;
		const savedFile = this.fileTransfer.addExternalFile(getBaseName(path), await this.files.readBytes(path), mimeType);
		this.savedFiles.push(savedFile);
		return savedFile.uri;
	}
}
