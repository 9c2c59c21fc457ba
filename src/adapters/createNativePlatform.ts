import { Skia } from "@shopify/react-native-skia";
import type { DevicePlatform } from "@/platform/DevicePlatform";
import { createMmkvStores } from "./createMmkvStores";
import { createWebViewSandboxHost } from "./createWebViewSandboxHost";
import { createWorkerRuntime } from "./createWorkerRuntime";
import { mlKitOcrEngine } from "./mlKitOcrEngine";
import { NativePdfView } from "./NativePdfView";
import { nativeAppearance } from "./nativeAppearance";
import { nativeAppInfo } from "./nativeAppInfo";
import { nativeAssets } from "./nativeAssets";
import { nativeBiometrics } from "./nativeBiometrics";
import { nativeCamera } from "./nativeCamera";
import { nativeClipboard, nativeSensitiveClipboard } from "./nativeClipboard";
import { nativeCrypto } from "./nativeCrypto";
import { nativeExternalStorage } from "./nativeExternalStorage";
import { nativeFilePicker } from "./nativeFilePicker";
import { nativeFileStorage } from "./nativeFileStorage";
import { nativeFileTransfer } from "./nativeFileTransfer";
import { nativeHaptics } from "./nativeHaptics";
import { nativeHtmlPrinter } from "./nativeHtmlPrinter";
import { nativeIncomingShare } from "./nativeIncomingShare";
import { nativeLifecycle } from "./nativeLifecycle";
import { nativeModelHost } from "./nativeModelHost";
import { nativeScreenProtection } from "./nativeScreenProtection";
import { nativeSecureStore } from "./nativeSecureStore";
import { nativeShareService } from "./nativeShareService";
import { nativeViewCapture } from "./nativeViewCapture";

export function createNativePlatform(): DevicePlatform {
	return {
		appearance: nativeAppearance,
		appInfo: nativeAppInfo,
		assets: nativeAssets,
		biometrics: nativeBiometrics,
		camera: nativeCamera,
		clipboard: nativeClipboard,
		crypto: nativeCrypto,
		externalStorage: nativeExternalStorage,
		filePicker: nativeFilePicker,
		files: nativeFileStorage,
		fileTransfer: nativeFileTransfer,
		haptics: nativeHaptics,
		htmlPrinter: nativeHtmlPrinter,
		incomingShare: nativeIncomingShare,
		keyValueStores: createMmkvStores(),
		lifecycle: nativeLifecycle,
		modelHost: nativeModelHost,
		ocr: mlKitOcrEngine,
		PdfView: NativePdfView,
		sandboxHost: createWebViewSandboxHost(),
		screenProtection: nativeScreenProtection,
		secureStore: nativeSecureStore,
		sensitiveClipboard: nativeSensitiveClipboard,
		share: nativeShareService,
		skia: Skia,
		viewCapture: nativeViewCapture,
		worker: createWorkerRuntime(),
	};
}
