import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { Platform } from "react-native";
import type { HtmlPrinter } from "@/platform/HtmlPrinter";
import { prepareStorageFile } from "./storageLocations";

export const nativeHtmlPrinter: HtmlPrinter = {
	printToPdf: async (html, { width, height, margin = 0 }, targetPath) => {
		// Only iOS reads the margins option. Android takes its margins from CSS.
		const cssMargin = Platform.OS === "android" ? margin : 0;
		const { uri } = await printToFileAsync({
			html: `${html}<style>@page { margin: ${cssMargin}pt }</style>`,
			// Android declares both sides as integers.
			width: Math.round(width),
			height: Math.round(height),
			margins: { top: margin, right: margin, bottom: margin, left: margin },
			// Android's WebView otherwise applies the system font scale.
			textZoom: 100,
		});
		try {
			await new File(uri).move(prepareStorageFile(targetPath), { overwrite: true });
		} finally {
			const cachedFile = new File(uri);
			if (cachedFile.exists) cachedFile.delete();
		}
	},
};
