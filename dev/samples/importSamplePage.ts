import { getReadingOrderText } from "@/domain/layout/getReadingOrderText";
import { createCapture } from "@/domain/scan/captures";
import { createId } from "@/lib/createId";
import type { DevicePlatform } from "@/platform/DevicePlatform";
import type { ScannedPage } from "@/services/scan/checkpointFiles";
import type { SamplePageData } from "./sampleDocuments";

type PageImport = { pageName: string; directory: string; isBackSide: boolean };

/** Copies the generated photo, page image and thumbnail of pageName into directory. */
export async function importSamplePage(
	{ fileTransfer }: DevicePlatform,
	{ pageName, directory, isBackSide }: PageImport,
): Promise<ScannedPage> {
	async function importImage(url: string): Promise<string> {
		const path = `${directory}/${createId()}.jpg`;
		await fileTransfer.importFile(url, path);
		return path;
	}

	const [response, photoPath, imagePath, thumbnailPath] = await Promise.all([
		fetch(`/pages/${pageName}.json`),
		importImage(`/photos/${pageName}.jpg`),
		importImage(`/pages/${pageName}.jpg`),
		importImage(`/pages/thumbnails/${pageName}.jpg`),
	]);
	const { size, ocrBlocks, photoSize, corners }: SamplePageData = await response.json();
	const capture = createCapture({ id: createId(), photoPath, photoSize, detectedCorners: corners });
	return {
		size,
		imagePath,
		thumbnailPath,
		captures: [{ ...capture, isBackSide }],
		ocrBlocks,
		ocrText: getReadingOrderText(ocrBlocks),
	};
}
