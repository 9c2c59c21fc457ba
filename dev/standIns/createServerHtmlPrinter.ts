import type { FileStorage } from "@/platform/FileStorage";
import type { HtmlPrinter } from "@/platform/HtmlPrinter";

/** A page cannot print to a file, so the dev server prints for it. */
export function createServerHtmlPrinter(files: FileStorage): HtmlPrinter {
	return {
		printToPdf: async (html, pageSetup, targetPath) => {
			const response = await fetch("/print", { method: "POST", body: JSON.stringify({ html, pageSetup }) });
			if (!response.ok) throw new Error(`/print returned status ${response.status}: ${await response.text()}`);
			await files.writeBytes(targetPath, await response.bytes());
		},
	};
}
