import { createRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { fromByteArray, toByteArray } from "react-native-quick-base64";
import { WebView } from "react-native-webview";
import { createStore, type StoreApi, useStore } from "zustand";
import { createId } from "@/lib/createId";
import type { SandboxAssetName, SandboxHost, SandboxPage, SandboxPageListeners } from "@/platform/SandboxHost";
import officeAssetId from "../../assets/generated/office.zip";
import pageAssetId from "../../assets/generated/page.html";
import pdfAssetId from "../../assets/generated/pdf.zip";
import translationAssetId from "../../assets/generated/translation.zip";
import { readAsset } from "./nativeAssets";

const ASSET_IDS: Record<SandboxAssetName, number> = {
	"office.zip": officeAssetId,
	"page.html": pageAssetId,
	"pdf.zip": pdfAssetId,
	"translation.zip": translationAssetId,
};

type ContainerState = { pageElement: ReactNode };

export function createWebViewSandboxHost(): SandboxHost {
	const store = createStore<ContainerState>(() => ({ pageElement: null }));

	function openPage(html: string, { onText, onTerminated }: SandboxPageListeners): SandboxPage {
		// The default type argument of WebView reduces its props to never.
		const webViewRef = createRef<WebView<object>>();
		const pageElement = (
			// A new key replaces the native view, which Android cannot reuse after its process is gone.
			<View key={createId()} aria-hidden style={styles.container}>
				<WebView<object>
					ref={webViewRef}
					source={{ html }}
					// The library opens any URL outside originWhitelist in the system browser, so the callback filters instead.
					originWhitelist={["*"]}
					onShouldStartLoadWithRequest={({ url }) => url.startsWith("about:")}
					allowFileAccess={false}
					domStorageEnabled={false}
					incognito
					setSupportMultipleWindows={false}
					textZoom={100}
					onMessage={(event) => onText(event.nativeEvent.data)}
					onError={onTerminated}
					onContentProcessDidTerminate={onTerminated}
					onRenderProcessGone={onTerminated}
				/>
			</View>
		);
		store.setState({ pageElement });
		return {
			postText: (text) => webViewRef.current?.postMessage(text),
			close: () => store.setState({ pageElement: null }),
		};
	}

	return {
		base64: { encodeBytes: fromByteArray, decodeText: toByteArray },
		idleTimeoutMs: 30_000,
		readAsset: (assetName) => readAsset(ASSET_IDS[assetName]),
		openPage,
		containerElement: <SandboxContainer store={store} />,
	};
}

function SandboxContainer({ store }: { store: StoreApi<ContainerState> }): ReactNode {
	return useStore(store).pageElement;
}

const styles = StyleSheet.create({
	// iOS suspends a WebView that is hidden or outside the window, so this one stays on screen behind the app.
	container: { position: "absolute", width: 1, height: 1, pointerEvents: "none" },
});
