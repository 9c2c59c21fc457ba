import type { DocumentRecord } from "@/domain/document";
import type { Base64Codec } from "@/domain/sandbox/ChunkedChannel";
import { throwIfCancelled } from "@/lib/cancellation";
import { createSerialQueue, type SerialQueue } from "@/lib/createSerialQueue";
import { sumNumbers } from "@/lib/math";
import type { DocumentRepository } from "@/services/documents/DocumentRepository";
import type { OpenPdfCache } from "./OpenPdfCache";
import type { PasswordStore } from "./PasswordStore";
import { PAGE_RENDER_OPTIONS, type PageResolution } from "./pageResolutions";

const MAX_CACHE_BYTES = 24_000_000;

export type PageImageRequest = { document: DocumentRecord; pageIndex: number; resolution: PageResolution };

type CachedImage = { pdfPath: string; uri: string };

function getCacheKey({ document, pageIndex, resolution }: PageImageRequest): string {
	return `${document.pdfPath}:${pageIndex}:${resolution}`;
}

/** Renders pages for display, one at a time and the newest request first. Images exist in memory only. */
export class PageImageCache {
	/** Least recently used first. */
	private readonly images = new Map<string, CachedImage>();
	private readonly pendingRenders: (() => Promise<void>)[] = [];
	private readonly enqueueTask: SerialQueue = createSerialQueue();

	constructor(
		private readonly dependencies: {
			base64: Base64Codec;
			documents: DocumentRepository;
			openPdfs: OpenPdfCache;
			passwords: PasswordStore;
		},
		private readonly maxCacheBytes: number = MAX_CACHE_BYTES,
	) {
		dependencies.passwords.addAccessListener((readablePdfPaths) => {
			for (const [key, image] of this.images) {
				if (!readablePdfPaths.has(image.pdfPath)) this.images.delete(key);
			}
		});
	}

	findImageUri(request: PageImageRequest): string | undefined {
		return this.images.get(getCacheKey(request))?.uri;
	}

	/** Returns a data URI. A request whose signal is aborted before its turn is not rendered. */
	loadImageUri(request: PageImageRequest, signal?: AbortSignal): Promise<string> {
		if (this.findImageUri(request) !== undefined) return this.resolveRequest(request, signal);
		return new Promise((resolve, reject) => {
			this.pendingRenders.push(() => this.resolveRequest(request, signal).then(resolve, reject));
			this.enqueueTask(async () => this.pendingRenders.pop()?.());
		});
	}

	private async resolveRequest(request: PageImageRequest, signal?: AbortSignal): Promise<string> {
		throwIfCancelled(signal);
		const { documents, passwords } = this.dependencies;
		const uri = this.findImageUri(request) ?? (await this.renderImage(request));
		const isStillReadable = documents.findDocument(request.document.id) && !passwords.isLocked(request.document);
		if (isStillReadable) this.storeImage(getCacheKey(request), { pdfPath: request.document.pdfPath, uri });
		return uri;
	}

	/** Takes no signal: cancelling a slow render would close the sandbox page under a running job. */
	private async renderImage({ document, pageIndex, resolution }: PageImageRequest): Promise<string> {
		const { base64, openPdfs } = this.dependencies;
		const image = await openPdfs.readPdf(document, (pdf) => pdf.renderPage(pageIndex, PAGE_RENDER_OPTIONS[resolution]));
		return `data:image/jpeg;base64,${base64.encodeBytes(image.bytes)}`;
	}

	private storeImage(key: string, image: CachedImage): void {
		this.images.delete(key);
		this.images.set(key, image);
		let cacheBytes = sumNumbers([...this.images.values()].map(({ uri }) => uri.length));
		for (const [oldestKey, { uri }] of this.images) {
			if (cacheBytes <= this.maxCacheBytes) return;
			this.images.delete(oldestKey);
			cacheBytes -= uri.length;
		}
	}
}
