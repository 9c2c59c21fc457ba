import type { DevicePlatform } from "@/platform/DevicePlatform";
import type { PageSetup } from "@/platform/HtmlPrinter";
import { runWithTimeout } from "@/services/jobs/runWithTimeout";
import { runWithTemporaryFile } from "@/services/storage/temporaryFiles";

/** expo-print never settles if the system kills its WebView. */
const PRINT_TIMEOUT_MS = 180_000;

/** Returns a PDF of html, typeset in the system's fonts. */
export function printHtml(platform: DevicePlatform, html: string, pageSetup: PageSetup): Promise<Uint8Array> {
	const { files, htmlPrinter, lifecycle } = platform;
	return runWithTemporaryFile(files, "printed.pdf", async (path) => {
		await runWithTimeout(lifecycle, PRINT_TIMEOUT_MS, () => htmlPrinter.printToPdf(html, pageSetup, path));
		return files.readBytes(path);
	});
}
