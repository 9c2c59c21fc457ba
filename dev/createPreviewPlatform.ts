import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Skia } from "@shopify/react-native-skia";
import { FakeScreenProtection } from "@test/fakes/FakeScreenProtection";
import { Asset } from "expo-asset";
import { yieldToEventLoop } from "@/lib/cancellation";
import type { DevicePlatform } from "@/platform/DevicePlatform";
import { version } from "../package.json";
import { BrowserFileStorage } from "./standIns/BrowserFileStorage";
import { browserCrypto } from "./standIns/browserCrypto";
import { browserExternalStorage } from "./standIns/browserExternalStorage";
import { browserFilePicker } from "./standIns/browserFilePicker";
import { createBrowserFileTransfer } from "./standIns/createBrowserFileTransfer";
import { createDownloadShareService } from "./standIns/createDownloadShareService";
import { createServerHtmlPrinter } from "./standIns/createServerHtmlPrinter";
import { createTesseractEngine } from "./standIns/createTesseractEngine";
import { iframeSandboxHost } from "./standIns/iframeSandboxHost";
import { localStorageSecureStore } from "./standIns/localStorageSecureStore";
import { localStorageStores } from "./standIns/localStorageStores";
import { previewIncomingShare } from "./standIns/previewIncomingShare";
import { previewLifecycle } from "./standIns/previewLifecycle";
import { previewModelHost } from "./standIns/previewModelHost";
import { sampleCamera } from "./standIns/sampleCamera";
import { simulatedBiometrics } from "./standIns/simulatedBiometrics";
import { svgViewCapture } from "./standIns/svgViewCapture";

/** The Material You palette of a green wallpaper. */
const SAMPLE_ACCENT_COLORS = {
	light: { primary: "#36693E", primaryContainer: "#B7F1BA", onPrimary: "#FFFFFF" },
	dark: { primary: "#9CD49F", primaryContainer: "#1D5128", onPrimary: "#013913" },
};

const TESSERACT_OPTIONS = {
	workerPath: "/tesseractWorker.js",
	corePath: "/vendor/tesseract",
	langPath: "/vendor/tesseract",
};

export function createPreviewPlatform(): DevicePlatform {
	const files = new BrowserFileStorage();
	return {
		appearance: { getAccentColors: (scheme) => SAMPLE_ACCENT_COLORS[scheme], applyTheme: () => {} },
		appInfo: { version, getLanguageCodes: () => navigator.languages.map((languageTag) => languageTag.split("-")[0]) },
		assets: { readPdfFont: async () => (await fetch(Asset.fromModule(Inter_400Regular).uri)).bytes() },
		biometrics: simulatedBiometrics,
		camera: sampleCamera,
		clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
		crypto: browserCrypto,
		externalStorage: browserExternalStorage,
		filePicker: browserFilePicker,
		files,
		fileTransfer: createBrowserFileTransfer(files),
		haptics: { playEffect: () => {} },
		htmlPrinter: createServerHtmlPrinter(files),
		incomingShare: previewIncomingShare,
		keyValueStores: localStorageStores,
		lifecycle: previewLifecycle,
		modelHost: previewModelHost,
		ocr: createTesseractEngine(files, TESSERACT_OPTIONS),
		PdfView: null,
		sandboxHost: iframeSandboxHost,
		screenProtection: new FakeScreenProtection(),
		secureStore: localStorageSecureStore,
		sensitiveClipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
		share: createDownloadShareService(files),
		skia: Skia,
		viewCapture: svgViewCapture,
		worker: {
			runWorklet: (worklet, ...workletArguments) => yieldToEventLoop().then(() => worklet(...workletArguments)),
		},
	};
}
