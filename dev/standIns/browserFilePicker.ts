import type { ExternalFile, FilePicker } from "@/platform/FilePicker";
import { runInBackground } from "./previewLifecycle";

export function openFileInput(mimeTypes: string[], allowsMultiple: boolean): Promise<ExternalFile[]> {
	return new Promise((resolve) => {
		const input = document.createElement("input");
		input.type = "file";
		input.accept = mimeTypes.join(",");
		input.multiple = allowsMultiple;
		input.addEventListener("cancel", () => resolve([]));
		input.addEventListener("change", () => {
			const files = [...(input.files ?? [])];
			resolve(
				files.map((file) => ({
					uri: URL.createObjectURL(file),
					name: file.name,
					mimeType: file.type || null,
					sizeBytes: file.size,
				})),
			);
		});
		input.click();
	});
}

export const browserFilePicker: FilePicker = {
	pickPhotos: () => runInBackground(() => openFileInput(["image/*"], true)),
	pickFiles: ({ mimeTypes, allowsMultiple }) => runInBackground(() => openFileInput(mimeTypes, allowsMultiple)),
};
