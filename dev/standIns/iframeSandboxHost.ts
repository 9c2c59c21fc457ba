import type { SandboxHost, SandboxPage, SandboxPageListeners } from "@/platform/SandboxHost";
import { browserBase64 } from "@/sandbox/browserBase64";

/** The object that react-native-webview injects. It precedes the page's content security policy, which would block it. */
const BRIDGE_SCRIPT = `<script>window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, "*") };</script>`;

/** Removing the iframe from the document simulates the system killing the WebView's process. */
function openPage(html: string, { onText, onTerminated }: SandboxPageListeners): SandboxPage {
	const iframe = document.createElement("iframe");
	iframe.name = "sandbox";
	iframe.sandbox.add("allow-scripts");
	iframe.inert = true;
	iframe.style.cssText = "position: fixed; top: 0; left: 0; width: 1px; height: 1px; border: 0; opacity: 0";
	iframe.srcdoc = html.replace("<head>", `<head>${BRIDGE_SCRIPT}`);

	function receiveMessage(event: MessageEvent<string>): void {
		if (event.source === iframe.contentWindow) onText(event.data);
	}
	const removalObserver = new MutationObserver(() => {
		if (!iframe.isConnected) onTerminated();
	});
	window.addEventListener("message", receiveMessage);
	document.body.append(iframe);
	removalObserver.observe(document.body, { childList: true });
	return {
		postText: (text) => iframe.contentWindow?.postMessage(text, "*"),
		close: () => {
			window.removeEventListener("message", receiveMessage);
			removalObserver.disconnect();
			iframe.remove();
		},
	};
}

export const iframeSandboxHost: SandboxHost = {
	base64: browserBase64,
	idleTimeoutMs: 30_000,
	readAsset: async (assetName) => (await fetch(`/sandbox/${assetName}`)).bytes(),
	openPage,
	containerElement: null,
};
