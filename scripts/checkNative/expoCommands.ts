import { execFileSync } from "node:child_process";
import { cpSync, symlinkSync } from "node:fs";
import path from "node:path";

const PREBUILD_INPUTS = ["app.config.ts", "app.json", "assets", "locales", "package.json", "plugins"];

function runExpo(commandArguments: string[], workingDirectory: string): void {
	execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...commandArguments], {
		cwd: workingDirectory,
		env: {
			...process.env,
			APP_VARIANT: "production",
			CI: "1",
			EXPO_OFFLINE: "1",
			EXPO_NO_TELEMETRY: "1",
			MODEL_HOST_URL: "https://models.example.com",
		},
		stdio: "inherit",
	});
}

/** Runs prebuild on a copy in projectDirectory, because it rewrites package.json and any existing android/ and ios/. */
export function generateNativeProjects(projectDirectory: string): void {
	for (const name of PREBUILD_INPUTS) cpSync(name, path.join(projectDirectory, name), { recursive: true });
	symlinkSync(path.resolve("node_modules"), path.join(projectDirectory, "node_modules"), "junction");
	runExpo(["prebuild", "--no-install"], projectDirectory);
}

/** Writes the Android and iOS Hermes bytecode, with source maps, to exportDirectory. */
export function exportBundles(exportDirectory: string, exportArguments: string[]): void {
	runExpo(["export", "--source-maps", "--output-dir", exportDirectory, ...exportArguments], ".");
}
