import type { ImageFormat } from "@/domain/export/ExportFormat";
import type { JobContext } from "@/domain/job";
import type { RenderOptions } from "@/domain/sandbox/pdfMethods";
import { createFileName } from "@/domain/text/createFileName";
import type { AppServices } from "@/services/AppServices";
import { ZipFileWriter } from "@/services/storage/ZipFileWriter";
import type { ExportInput } from "./ExportInput";
import { mapPages } from "./mapPages";
import { renderCompletePage } from "./renderCompletePage";

/** About 240 dpi for an A4 JPG, and 200 dpi for a PNG, which is several times larger. */
const RENDER_OPTIONS: Record<ImageFormat, RenderOptions> = {
	jpg: { format: "jpeg", quality: 0.88, maxSidePixels: 2800 },
	png: { format: "png", maxSidePixels: 2340 },
};

/** Writes the image of a single page to path, or a zip with one image per page. */
export async function writeImageExport(
	services: AppServices,
	{ documentId, format, pageIndexes, name, path }: ExportInput & { format: ImageFormat; path: string },
	context: JobContext,
): Promise<void> {
	const { files } = services.platform;
	const { signal } = context;
	const renderPage = async (pageIndex: number): Promise<Uint8Array> =>
		(await renderCompletePage(services, documentId, pageIndex, { ...RENDER_OPTIONS[format], signal })).bytes;
	if (pageIndexes.length === 1) return files.writeBytes(path, await renderPage(pageIndexes[0]));

	const archive = new ZipFileWriter(files, path, signal);
	const digitCount = String(Math.max(...pageIndexes) + 1).length;
	await mapPages(pageIndexes, context, async (pageIndex) => {
		const pageNumber = String(pageIndex + 1).padStart(digitCount, "0");
		// The number is added last, because createFileName truncates a long name.
		const entryName = createFileName(name, format).replace(/\.\w+$/, `-${pageNumber}$&`);
		await archive.addBytes(entryName, await renderPage(pageIndex));
	});
	await archive.finishArchive();
}
