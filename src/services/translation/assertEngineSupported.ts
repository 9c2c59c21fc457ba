import type { Sandbox } from "@/services/sandbox/Sandbox";

/** Rejects with the code "sandboxUnsupported" if the WebView cannot run the engine. Loading the engine is the check. */
export async function assertEngineSupported(sandbox: Sandbox, signal: AbortSignal): Promise<void> {
	if (!sandbox.hasEngine("translation")) await sandbox.runSession("translation", signal, async () => {});
}
