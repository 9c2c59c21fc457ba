import { existsSync } from "node:fs";
import path from "node:path";
import type { LaunchOptions } from "@playwright/test";

/** In order of preference. The headless shell starts each test fastest. */
const EXECUTABLE_NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

function findChromium(): string {
	const directories: string[] = (process.env.PATH ?? "").split(path.delimiter);
	const candidatePaths = directories.flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
	const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
	if (!executablePath) throw new Error(`PATH has none of ${EXECUTABLE_NAMES.join(", ")}, and CHROMIUM_PATH is not set`);
	return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
	return { executablePath: findChromium(), args: ["--disable-gpu", "--disable-quic"] };
}
