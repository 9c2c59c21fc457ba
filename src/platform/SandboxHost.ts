import type { ReactNode } from "react";
import type { Base64Codec } from "@/domain/sandbox/ChunkedChannel";
import type { EngineName } from "@/domain/sandbox/protocol";

export type SandboxPageListeners = {
	onText: (text: string) => void;
	/** The page failed to load, or its process crashed or was killed. */
	onTerminated: () => void;
};

export interface SandboxPage {
	postText(text: string): void;
	/** Destroys the page and everything in its memory. */
	close(): void;
}

/** A file that scripts/buildSandbox.ts writes. */
export type SandboxAssetName = "page.html" | `${EngineName}.zip`;

/** Runs a hidden web page without file access. Use it through services.sandbox. */
export interface SandboxHost {
	base64: Base64Codec;
	/** How long an unused page stays open. */
	idleTimeoutMs: number;
	readAsset(assetName: SandboxAssetName): Promise<Uint8Array>;
	/** At most one page is open at a time. */
	openPage(html: string, listeners: SandboxPageListeners): SandboxPage;
	/** Holds the open page. The app renders it once, at its root. */
	containerElement: ReactNode;
}
