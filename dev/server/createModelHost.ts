import { existsSync } from "node:fs";
import connect from "connect";
import serveStatic from "serve-static";
import { createHostIndex, readMirrorFiles } from "../../scripts/models/hostIndex";
import { generateSampleHost } from "../models/generateSampleModels";

const SAMPLE_DESCRIPTION =
	"Tiny generated models on the real engine. They translate every sample between Vietnamese and English, and the " +
	"contract and letter in all eight languages. Set MODEL_MIRROR_DIRECTORY to serve real models.";

function createComputedFiles(mirrorDirectory: string | undefined): Map<string, Uint8Array> {
	const files = mirrorDirectory
		? createHostIndex((direction) => readMirrorFiles(mirrorDirectory, direction))
		: generateSampleHost();
	const description = mirrorDirectory ? `Real models from ${mirrorDirectory}.` : SAMPLE_DESCRIPTION;
	return files.set("description.txt", Buffer.from(description));
}

/** Serves the models in mirrorDirectory, which needs no manifest, or else generated ones. */
export function createModelHost(mirrorDirectory: string | undefined): connect.Server {
	if (mirrorDirectory && !existsSync(mirrorDirectory)) {
		throw new Error(`MODEL_MIRROR_DIRECTORY ${mirrorDirectory} does not exist`);
	}
	let computedFiles: Map<string, Uint8Array> | undefined;
	const server = connect().use((request, response, next) => {
		computedFiles ??= createComputedFiles(mirrorDirectory);
		const bytes = computedFiles.get(request.url?.slice(1) ?? "");
		if (bytes) response.end(bytes);
		else next();
	});
	return mirrorDirectory ? server.use(serveStatic(mirrorDirectory)) : server;
}
