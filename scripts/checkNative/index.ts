import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { checkAndroidProject } from "./checkAndroidProject";
import { checkBundles } from "./checkBundles";
import { checkIosProject } from "./checkIosProject";
import { checkWorkletDirectives } from "./checkWorkletDirectives";
import { exportBundles, generateNativeProjects } from "./expoCommands";

/** exportArguments are passed to `expo export`, for example --max-workers 1. */
async function checkNative(outputDirectory: string, exportArguments: string[]): Promise<void> {
	checkWorkletDirectives();
	console.log("Worklet directives: passed");

	const projectDirectory = path.join(outputDirectory, "project");
	generateNativeProjects(projectDirectory);
	await checkAndroidProject(projectDirectory);
	checkIosProject(projectDirectory);
	console.log("Native projects: passed");

	const exportDirectory = path.join(outputDirectory, "export");
	exportBundles(exportDirectory, exportArguments);
	checkBundles(exportDirectory);
	console.log("Bundles: passed");
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), "trang-check-native-"));
checkNative(outputDirectory, process.argv.slice(2)).finally(() => rmSync(outputDirectory, { recursive: true }));
