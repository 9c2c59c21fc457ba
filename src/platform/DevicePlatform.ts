import type { SkiaApi } from "@/imaging/SkiaApi";
import type { Camera } from "./Camera";
import type { CryptoProvider } from "./CryptoProvider";
import type { ExternalStorage } from "./ExternalStorage";
import type { FilePicker } from "./FilePicker";
import type { FileStorage } from "./FileStorage";
import type { FileTransfer } from "./FileTransfer";
import type { HtmlPrinter } from "./HtmlPrinter";
import type { IncomingShare } from "./IncomingShare";
import type { KeyValueStores } from "./KeyValueStore";
import type { ModelHost } from "./ModelHost";
import type { OcrEngine } from "./OcrEngine";
import type { PdfView } from "./PdfView";
import type { SandboxHost } from "./SandboxHost";
import type { ShareService } from "./ShareService";
import type { Biometrics, ScreenProtection, SecureStore } from "./security";
import type { AppInfo, BundledAssets, Clipboard, Haptics, Lifecycle, SystemAppearance, WorkerRuntime } from "./system";
import type { ViewCapture } from "./ViewCapture";

/** Every device capability that the app uses. The entry point supplies the implementations. */
export interface DevicePlatform {
	appearance: SystemAppearance;
	appInfo: AppInfo;
	assets: BundledAssets;
	biometrics: Biometrics;
	camera: Camera;
	clipboard: Clipboard;
	crypto: CryptoProvider;
	externalStorage: ExternalStorage;
	filePicker: FilePicker;
	files: FileStorage;
	fileTransfer: FileTransfer;
	haptics: Haptics;
	htmlPrinter: HtmlPrinter;
	incomingShare: IncomingShare;
	keyValueStores: KeyValueStores;
	lifecycle: Lifecycle;
	modelHost: ModelHost;
	ocr: OcrEngine;
	/** Null where the system cannot read the stored files. The reader then shows page images. */
	PdfView: PdfView | null;
	sandboxHost: SandboxHost;
	screenProtection: ScreenProtection;
	secureStore: SecureStore;
	/** Hides its text from Android's clipboard preview. On iOS the text stays on this device and expires. */
	sensitiveClipboard: Clipboard;
	share: ShareService;
	skia: SkiaApi;
	viewCapture: ViewCapture;
	worker: WorkerRuntime;
}
