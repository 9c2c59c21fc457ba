import type { Size } from "@/domain/geometry";
import type { SkiaApi } from "@/imaging/SkiaApi";
import type { ExternalFile } from "@/platform/FilePicker";
import type { FileStorage } from "@/platform/FileStorage";
import type { DownloadOptions, FileTransfer } from "@/platform/FileTransfer";

const CACHE_URI = "file:///cache/";

export class FakeFileTransfer implements FileTransfer {
	/** External files and downloadable URLs. */
	readonly bytesByUri = new Map<string, Uint8Array>();
	hasConnection = true;

	constructor(
		private readonly files: FileStorage,
		private readonly skia: SkiaApi,
	) {}

	addExternalFile(name: string, bytes: Uint8Array, mimeType: string | null = null): ExternalFile {
		const uri = `content://provider/${this.bytesByUri.size}`;
		this.bytesByUri.set(uri, bytes);
		return { uri, name, mimeType, sizeBytes: bytes.length };
	}

	async importFile(sourceUri: string, targetPath: string): Promise<void> {
		await this.files.writeBytes(targetPath, this.getBytes(sourceUri));
		if (sourceUri.startsWith(CACHE_URI)) this.bytesByUri.delete(sourceUri);
	}

	/** Copies the image unchanged, so tests must supply small upright JPEGs. */
	async importPhoto(sourceUri: string, targetPath: string): Promise<Size> {
		const image = this.skia.Image.MakeImageFromEncoded(this.skia.Data.fromBytes(this.getBytes(sourceUri)));
		if (!image) throw new Error(`sourceUri ${sourceUri} is not a decodable image`);
		const size = { width: image.width(), height: image.height() };
		image.dispose();
		await this.importFile(sourceUri, targetPath);
		return size;
	}

	async downloadFile(url: string, targetPath: string, { signal, onProgress }: DownloadOptions): Promise<void> {
		const bytes = this.getBytes(url);
		const firstHalf = bytes.subarray(0, bytes.length / 2);
		await this.files.writeBytes(targetPath, firstHalf);
		onProgress(firstHalf.length);
		if (signal.aborted || !this.hasConnection) throw new Error(`Download of url ${url} was interrupted`);
		await this.files.writeBytes(targetPath, bytes);
		onProgress(bytes.length);
	}

	async isOnline(): Promise<boolean> {
		return this.hasConnection;
	}

	async clearSystemCache(): Promise<void> {
		for (const uri of this.bytesByUri.keys()) {
			if (uri.startsWith(CACHE_URI)) this.bytesByUri.delete(uri);
		}
	}

	private getBytes(uri: string): Uint8Array {
		const bytes = this.bytesByUri.get(uri);
		if (!bytes) throw new Error(`uri ${uri} does not exist`);
		return bytes;
	}
}
