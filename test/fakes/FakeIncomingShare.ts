import type { ExternalFile } from "@/platform/FilePicker";
import type { IncomingShare, IncomingShareListener } from "@/platform/IncomingShare";

export class FakeIncomingShare implements IncomingShare {
	private listener: IncomingShareListener | null = null;
	private launchFiles: ExternalFile[] = [];

	addListener(listener: IncomingShareListener): () => void {
		this.listener = listener;
		const files = this.launchFiles.splice(0);
		// The native module emits its event asynchronously.
		if (files.length > 0) setTimeout(() => this.sendFiles(files));
		return () => {
			this.listener = null;
		};
	}

	/** Without a listener, files becomes the share that launches the app. */
	sendFiles(files: ExternalFile[]): void {
		if (this.listener) this.listener.onFiles(files);
		else this.launchFiles = files;
	}
}
