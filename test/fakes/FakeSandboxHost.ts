import type { Base64Codec } from "@/domain/sandbox/ChunkedChannel";
import type { Engine, EngineName } from "@/domain/sandbox/protocol";
import type { SandboxAssetName, SandboxHost, SandboxPage, SandboxPageListeners } from "@/platform/SandboxHost";
import { serveRequests } from "@/sandbox/serveRequests";
import { createNodePdfEngine } from "./createNodePdfEngine";
import { createNodeTranslationEngine } from "./createNodeTranslationEngine";

/** Runs the real protocol and engines in this process. An asset's content is its name. */
export class FakeSandboxHost implements SandboxHost {
	readonly base64: Base64Codec = {
		encodeBytes: (bytes) => Buffer.from(bytes).toString("base64"),
		decodeText: (base64) => Buffer.from(base64, "base64"),
	};
	readonly engineFactories: Record<EngineName, () => Promise<object>> = {
		office: () => Promise.reject(new Error("The office engine needs a DOM; set engineFactories.office")),
		pdf: createNodePdfEngine,
		translation: createNodeTranslationEngine,
	};
	readonly containerElement = null;
	/** Short, because a pending timer delays the exit of the Node process. */
	idleTimeoutMs = 500;
	/** Has several entries after a simulated restart, until the earlier services close their page. */
	private readonly openPages = new Set<SandboxPageListeners>();

	async readAsset(assetName: SandboxAssetName): Promise<Uint8Array> {
		return Buffer.from(assetName);
	}

	openPage(_html: string, listeners: SandboxPageListeners): SandboxPage {
		this.openPages.add(listeners);
		const deliverText = async (receiver: (text: string) => void, text: string): Promise<void> => {
			await Promise.resolve();
			if (this.openPages.has(listeners)) receiver(text);
		};
		const receiveText = serveRequests({
			base64: this.base64,
			postText: (text) => deliverText(listeners.onText, text),
			loadEngine: (bundle) => {
				const engineName = Buffer.from(bundle).toString().replace(".zip", "") as EngineName;
				return this.engineFactories[engineName]() as Promise<Engine>;
			},
		});
		return {
			postText: (text) => deliverText(receiveText, text),
			close: () => {
				this.openPages.delete(listeners);
			},
		};
	}

	isPageOpen(): boolean {
		return this.openPages.size > 0;
	}

	killProcess(): void {
		for (const listeners of [...this.openPages]) listeners.onTerminated();
	}
}
