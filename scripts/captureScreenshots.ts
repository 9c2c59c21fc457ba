import { spawnSync } from "node:child_process";
import path from "node:path";

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
if (!outputDirectory) {
	console.error("Usage: npm run screenshots -- OUTPUT_DIRECTORY [PLAYWRIGHT_ARGUMENTS]");
	process.exit(2);
}

const { status } = spawnSync(
	process.execPath,
	[require.resolve("@playwright/test/cli"), "test", ...playwrightArguments],
	{
		stdio: "inherit",
		env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(outputDirectory) },
	},
);
process.exit(status ?? 1);
