import { readFile } from "node:fs/promises";
import type { DevicePlatform } from "@/platform/DevicePlatform";
import type { ExternalFile } from "@/platform/FilePicker";
import { createFakeExternalStorage } from "./fakes/createFakeExternalStorage";
import { createFakeViewCapture } from "./fakes/createFakeViewCapture";
import { FakeBiometrics } from "./fakes/FakeBiometrics";
import { createFakeCamera } from "./fakes/FakeCamera";
import { FakeFileTransfer } from "./fakes/FakeFileTransfer";
import { FakeHtmlPrinter } from "./fakes/FakeHtmlPrinter";
import { FakeIncomingShare } from "./fakes/FakeIncomingShare";
import { FakeLifecycle } from "./fakes/FakeLifecycle";
import { FakeOcrEngine } from "./fakes/FakeOcrEngine";
import { FakePdfView } from "./fakes/FakePdfView";
import { FakeSandboxHost } from "./fakes/FakeSandboxHost";
import { FakeScreenProtection } from "./fakes/FakeScreenProtection";
import { FakeShareService } from "./fakes/FakeShareService";
import { MemoryFileStorage } from "./fakes/MemoryFileStorage";
import { MemoryKeyValueStores } from "./fakes/MemoryKeyValueStores";
import { MemorySecureStore } from "./fakes/MemorySecureStore";
import { nodeCrypto } from "./fakes/nodeCrypto";
import { loadSkia } from "./loadSkia";

const PDF_FONT_PATH = require.resolve("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf");

export type TestPlatform = Awaited<ReturnType<typeof createTestPlatform>>;

/** Returns in-memory fakes. pickedFiles is the next picker result; sharedFiles and copiedTexts record output. */
export async function createTestPlatform() {
	const skia = await loadSkia();
	const files = new MemoryFileStorage();
	const fileTransfer = new FakeFileTransfer(files, skia);
	const pickedFiles: ExternalFile[] = [];
	const share = new FakeShareService(files, fileTransfer);
	const copiedTexts: string[] = [];
	const platform = {
		appearance: { getAccentColors: () => null, applyTheme: () => {} },
		appInfo: { version: "1.0.0", getLanguageCodes: () => ["en"] },
		assets: { readPdfFont: async () => new Uint8Array(await readFile(PDF_FONT_PATH)) },
		biometrics: new FakeBiometrics(),
		camera: createFakeCamera(fileTransfer),
		clipboard: { copyText: async (text) => void copiedTexts.push(text) },
		crypto: nodeCrypto,
		externalStorage: createFakeExternalStorage(new MemoryFileStorage()),
		filePicker: { pickPhotos: async () => pickedFiles.splice(0), pickFiles: async () => pickedFiles.splice(0) },
		files,
		fileTransfer,
		haptics: { playEffect: () => {} },
		htmlPrinter: new FakeHtmlPrinter(files),
		incomingShare: new FakeIncomingShare(),
		keyValueStores: new MemoryKeyValueStores(),
		lifecycle: new FakeLifecycle(),
		modelHost: { url: "https://models.example.com", getDownloadSizes: async () => ({}) },
		ocr: new FakeOcrEngine(files),
		PdfView: FakePdfView,
		sandboxHost: new FakeSandboxHost(),
		screenProtection: new FakeScreenProtection(),
		secureStore: new MemorySecureStore(files),
		sensitiveClipboard: { copyText: async (text) => void copiedTexts.push(text) },
		share,
		skia,
		viewCapture: createFakeViewCapture(skia),
		worker: { runWorklet: async (worklet, ...workletArguments) => worklet(...workletArguments) },
	} satisfies DevicePlatform;
	return { ...platform, pickedFiles, sharedFiles: share.sharedFiles, copiedTexts };
}
