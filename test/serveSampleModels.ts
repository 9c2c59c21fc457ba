import { generateSampleHost } from "../dev/models/generateSampleModels";
import type { TestServices } from "./createTestServices";

const HOST_FILES = generateSampleHost();

/** Makes the generated models downloadable from the test platform's model host. */
export function serveSampleModels({ platform }: TestServices) {
	for (const [path, bytes] of HOST_FILES) {
		platform.fileTransfer.bytesByUri.set(`${platform.modelHost.url}/${path}`, bytes);
	}
}
