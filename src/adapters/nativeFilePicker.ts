import { getDocumentAsync } from "expo-document-picker";
import { Paths } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import type { FilePicker } from "@/platform/FilePicker";

/** Both system pickers run outside the app and need no permission. */
export const nativeFilePicker: FilePicker = {
	pickPhotos: async () => {
		const { assets } = await launchImageLibraryAsync({
			mediaTypes: "images",
			allowsMultipleSelection: true,
			orderedSelection: true,
			quality: 1,
		});
		return (assets ?? []).map((asset) => ({
			uri: asset.uri,
			name: asset.fileName ?? Paths.basename(asset.uri),
			mimeType: asset.mimeType ?? null,
			sizeBytes: asset.fileSize ?? null,
		}));
	},
	pickFiles: async ({ mimeTypes, allowsMultiple }) => {
		// Without a copy, a file above the import limit is refused before any of it is read.
		const { assets } = await getDocumentAsync({
			type: mimeTypes,
			multiple: allowsMultiple,
			copyToCacheDirectory: false,
		});
		return (assets ?? []).map((asset) => ({
			uri: asset.uri,
			name: asset.name,
			mimeType: asset.mimeType ?? null,
			sizeBytes: asset.size ?? null,
		}));
	},
};
