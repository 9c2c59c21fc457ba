import type { Camera } from "@/platform/Camera";
import type { DevicePlatform } from "@/platform/DevicePlatform";
import type { ExternalFile } from "@/platform/FilePicker";
import type { KeyValueStores } from "@/platform/KeyValueStore";
import type { Lifecycle } from "@/platform/system";
import { EncryptedFileStorage } from "./EncryptedFileStorage";
import type { FileCipher } from "./FileCipher";
import { createPlaintextStreams } from "./FileStreams";
import { runWithPlaintextFile } from "./runWithPlaintextFile";

export type SessionOptions = {
	/** Aborted when the vault locks. */
	lockSignal: AbortSignal;
	/** Receives the result of a picker that outlived the session, as every picker does on Android. */
	onPickedAfterLock: (files: ExternalFile[]) => void;
	/** On Android the permission prompt also moves the app to the background. */
	onCameraAllowedAfterLock: () => void;
};

/** Discards every write. The document index is a cache, so the vault rebuilds it in memory at each unlock. */
const NULL_STORES: KeyValueStores = {
	openStore: () => ({ getString: () => undefined, setString: () => {}, removeKey: () => {} }),
	deleteStore: () => {},
};

function rejectUnsupportedCall(): Promise<never> {
	return Promise.reject(new Error("This capability needs an unencrypted file, so the vault's platform lacks it"));
}

/** Removes its listeners at the lock, because they would keep the session's decrypted caches reachable. */
function scopeLifecycle(lifecycle: Lifecycle, lockSignal: AbortSignal): Lifecycle {
	return {
		getState: () => lifecycle.getState(),
		addListener: (listener) => {
			const removeListener = lifecycle.addListener(listener);
			lockSignal.addEventListener("abort", removeListener);
			return removeListener;
		},
		addBackButtonListener: (listener) => lifecycle.addBackButtonListener(listener),
		setKeepAwake: (isEnabled) => lifecycle.setKeepAwake(isEnabled),
		hideSplashScreen: () => lifecycle.hideSplashScreen(),
	};
}

function scopeCamera(camera: Camera, { lockSignal, onCameraAllowedAfterLock }: SessionOptions): Camera {
	return {
		getPermissionStatus: () => camera.getPermissionStatus(),
		requestPermission: async () => {
			const status = await camera.requestPermission();
			if (status === "granted" && lockSignal.aborted) onCameraAllowedAfterLock();
			return status;
		},
		openSystemSettings: () => camera.openSystemSettings(),
		Preview: camera.Preview,
	};
}

/** Returns a platform on which the app's ordinary services store nothing but ciphertext. */
export function createVaultPlatform(
	device: DevicePlatform,
	cipher: FileCipher,
	options: SessionOptions,
): DevicePlatform {
	const { lockSignal, onPickedAfterLock } = options;
	const plaintextStreams = createPlaintextStreams(device.files);

	function importEncrypted<Result>(
		path: string,
		importTo: (plaintextPath: string) => Promise<Result>,
	): Promise<Result> {
		return runWithPlaintextFile(device.files, async (plaintextPath) => {
			const result = await importTo(plaintextPath);
			await cipher.writeFile(path, await plaintextStreams.openFile(plaintextPath));
			return result;
		});
	}

	function routePickedFiles(files: ExternalFile[]): ExternalFile[] {
		if (!lockSignal.aborted) return files;
		onPickedAfterLock(files);
		return [];
	}

	// There is no spread of device, so a new capability needs a decision here. One that uses paths must be wrapped.
	return {
		appearance: device.appearance,
		appInfo: device.appInfo,
		assets: device.assets,
		biometrics: device.biometrics,
		camera: scopeCamera(device.camera, options),
		clipboard: device.sensitiveClipboard,
		crypto: device.crypto,
		externalStorage: {
			pickDirectory: rejectUnsupportedCall,
			createFile: rejectUnsupportedCall,
			openFile: rejectUnsupportedCall,
		},
		filePicker: {
			pickPhotos: () => device.filePicker.pickPhotos().then(routePickedFiles),
			pickFiles: (options) => device.filePicker.pickFiles(options).then(routePickedFiles),
		},
		files: new EncryptedFileStorage(device.files, cipher, device.sandboxHost.base64),
		fileTransfer: {
			importFile: (sourceUri, targetPath) =>
				importEncrypted(targetPath, (path) => device.fileTransfer.importFile(sourceUri, path)),
			importPhoto: (sourceUri, targetPath, maxSidePixels) =>
				importEncrypted(targetPath, (path) => device.fileTransfer.importPhoto(sourceUri, path, maxSidePixels)),
			downloadFile: rejectUnsupportedCall,
			isOnline: () => device.fileTransfer.isOnline(),
			// At an unlock the cache can hold picked files that await import. Vault clears it at the lock.
			clearSystemCache: async () => {
				if (lockSignal.aborted) await device.fileTransfer.clearSystemCache();
			},
		},
		htmlPrinter: {
			printToPdf: (html, pageSetup, targetPath) =>
				importEncrypted(targetPath, (path) => device.htmlPrinter.printToPdf(html, pageSetup, path)),
		},
		haptics: device.haptics,
		incomingShare: device.incomingShare,
		keyValueStores: NULL_STORES,
		lifecycle: scopeLifecycle(device.lifecycle, lockSignal),
		modelHost: device.modelHost,
		ocr: {
			recognizeText: (imagePath, script) =>
				runWithPlaintextFile(device.files, async (plaintextPath) => {
					await plaintextStreams.writeFile(plaintextPath, await cipher.openFile(imagePath));
					return device.ocr.recognizeText(plaintextPath, script);
				}),
		},
		PdfView: null,
		sandboxHost: device.sandboxHost,
		screenProtection: device.screenProtection,
		secureStore: device.secureStore,
		sensitiveClipboard: device.sensitiveClipboard,
		share: {
			shareFile: rejectUnsupportedCall,
			canComposeMail: async () => false,
			composeMail: rejectUnsupportedCall,
			printPdf: rejectUnsupportedCall,
			saveFile: rejectUnsupportedCall,
		},
		skia: device.skia,
		viewCapture: device.viewCapture,
		worker: device.worker,
	};
}
