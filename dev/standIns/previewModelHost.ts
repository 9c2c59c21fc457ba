import { getTotalBytes, MANIFEST_FILE_NAME, modelManifestSchema } from "@/domain/translation/modelManifest";
import type { ModelHost } from "@/platform/ModelHost";

/** The dev server's models vary, so the sizes come from its manifest instead of the app's catalog. */
export const previewModelHost: ModelHost = {
	url: "/models",
	getDownloadSizes: async () => {
		const response = await fetch(`${previewModelHost.url}/${MANIFEST_FILE_NAME}`);
		const { languages } = modelManifestSchema.parse(await response.json());
		return Object.fromEntries(Object.entries(languages).map(([language, files]) => [language, getTotalBytes(files)]));
	},
};
