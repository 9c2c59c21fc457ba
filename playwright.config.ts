import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { getLaunchOptions } from "./scripts/chromium";

const port = process.env.PREVIEW_PORT ?? "8081";
const baseURL = `http://localhost:${port}`;

export default defineConfig({
	testDir: "e2e",
	globalSetup: "./e2e/support/buildBundle.ts",
	fullyParallel: true,
	workers: Math.max(2, Math.floor(availableParallelism() / 2)),
	retries: process.env.CI ? 1 : 0,
	reporter: "list",
	timeout: 300_000,
	expect: { timeout: 45_000 },
	use: {
		baseURL,
		actionTimeout: 45_000,
		viewport: { width: 390, height: 844 },
		deviceScaleFactor: process.env.SCREENSHOT_DIRECTORY ? 2 : 1,
		hasTouch: true,
		isMobile: true,
		locale: "en-GB",
		permissions: ["clipboard-read", "clipboard-write"],
		contextOptions: { reducedMotion: "reduce" },
		launchOptions: getLaunchOptions(),
		screenshot: "only-on-failure",
	},
	webServer: {
		command: `npm run dev -- --port ${port}`,
		url: baseURL,
		reuseExistingServer: !process.env.CI,
		timeout: 300_000,
	},
});
