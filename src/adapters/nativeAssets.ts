import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import type { BundledAssets } from "@/platform/system";

export async function readAsset(assetId: number): Promise<Uint8Array> {
	// In a release build, downloadAsync reads from the app package and uses no network.
	const { name, localUri } = await Asset.fromModule(assetId).downloadAsync();
	if (!localUri) throw new Error(`Asset ${name} has no localUri`);
	return new File(localUri).bytes();
}

export const nativeAssets: BundledAssets = {
	readPdfFont: () => readAsset(Inter_400Regular),
};
