import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";

const HERMES_MAGIC_HEX = "c61fbc03c103191f";
const PHONE_PLATFORM_MODULE = "/src/adapters/createNativePlatform.ts";
/** Source maps name modules by their path from the project root. */
const DEVELOPMENT_MODULES = [
	/^\/(bench|dev|e2e|scripts|test)\//,
	/^\/src\/.*\.test\.tsx?$/,
	/\/node_modules\/(@playwright|@testing-library|canvaskit-wasm|idb-keyval|react-native-web|tesseract\.js)\//,
];

function checkBundle(bundlePath: string): void {
	const header = readFileSync(bundlePath).toString("hex", 0, HERMES_MAGIC_HEX.length / 2);
	assert.equal(header, HERMES_MAGIC_HEX, `bundlePath ${bundlePath} is not Hermes bytecode`);

	const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
	assert.ok(sources.includes(PHONE_PLATFORM_MODULE), `bundlePath ${bundlePath} lacks ${PHONE_PLATFORM_MODULE}`);
	const developmentModules = sources.filter((source) => DEVELOPMENT_MODULES.some((pattern) => pattern.test(source)));
	assert.deepEqual(developmentModules, [], `bundlePath ${bundlePath} contains ${developmentModules.join(", ")}`);
}

/** Asserts that both bundles are Hermes bytecode that contains the phone's adapters and no stand-in or test code. */
export function checkBundles(exportDirectory: string): void {
	const { fileMetadata } = JSON.parse(readFileSync(path.join(exportDirectory, "metadata.json"), "utf8"));
	checkBundle(path.join(exportDirectory, fileMetadata.android.bundle));
	checkBundle(path.join(exportDirectory, fileMetadata.ios.bundle));
}
