import { strFromU8, strToU8, unzipSync } from "fflate";

const MEDIA_PART_NAME = /^(word|ppt)\/media\//;

/** The files of a Word or PowerPoint package, by name. */
export type PackageParts = Map<string, Uint8Array>;

/**
 * Keeps images out of docx and pptxgenjs, which hash, decode and deflate them synchronously at about 1 MB per second on
 * Hermes. The library packs a placeholder of a few bytes for each image.
 */
export class DeferredImages {
	private readonly images: Uint8Array[] = [];

	createPlaceholder(jpegBytes: Uint8Array): Uint8Array {
		const imageIndex = this.images.push(jpegBytes) - 1;
		return strToU8(String(imageIndex));
	}

	/** Returns the parts of packageBytes, with each placeholder replaced by its image. */
	resolveParts(packageBytes: Uint8Array): PackageParts {
		const parts: PackageParts = new Map();
		for (const [name, bytes] of Object.entries(unzipSync(packageBytes))) {
			const isDirectory = name.endsWith("/");
			if (!isDirectory) parts.set(name, MEDIA_PART_NAME.test(name) ? this.images[Number(strFromU8(bytes))] : bytes);
		}
		return parts;
	}
}
