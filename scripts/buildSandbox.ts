import { createHash } from "node:crypto";
import { mkdirSync, readdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { buildSync } from "esbuild";
import { zipSync } from "fflate";
import { ENGINE_GLOBAL_NAME, ENGINE_SCRIPT_NAME } from "../src/domain/sandbox/protocol";
import { readGlueFunctionSource } from "./models/bergamotRuntime";

const SOURCE_DIRECTORY = path.resolve(__dirname, "../src/sandbox");
export const SANDBOX_OUTPUT_DIRECTORY = path.resolve(__dirname, "../assets/generated");
/** The oldest WebViews with WebAssembly SIMD. */
const BROWSER_TARGETS = ["chrome91", "safari16.4"];
/** A constant timestamp keeps an archive's hash unchanged while its content is. */
const ARCHIVE_TIMESTAMP = "2000-01-01T00:00";

/** Writes page.html and one zip archive per file in src/sandbox/engines. Both Metro configurations call it on load. */
export function buildSandbox(): void {
	mkdirSync(SANDBOX_OUTPUT_DIRECTORY, { recursive: true });
	const pageScript = bundleScript("page.ts");
	const scripts = [pageScript];
	// The policy lets a worker import nothing, so its whole source is a string in the engine that starts it.
	const workerScript = `${readGlueFunctionSource()}\n${bundleScript("translation/worker.ts")}`;
	const constants = { TRANSLATION_WORKER_SCRIPT: JSON.stringify(workerScript) };
	for (const fileName of readdirSync(path.join(SOURCE_DIRECTORY, "engines"))) {
		const engineName = /^(\w+)\.ts$/.exec(fileName)?.[1];
		if (!engineName) continue;
		const script = bundleScript(`engines/${fileName}`, ENGINE_GLOBAL_NAME, constants);
		const archive = zipSync({ [ENGINE_SCRIPT_NAME]: Buffer.from(script) }, { mtime: ARCHIVE_TIMESTAMP });
		writeFileSync(path.join(SANDBOX_OUTPUT_DIRECTORY, `${engineName}.zip`), archive);
		scripts.push(script);
	}
	const html = `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${createSecurityPolicy(scripts)}">
<meta http-equiv="x-dns-prefetch-control" content="off">
</head>
<body><script>${pageScript}</script></body>
</html>`;
	writeFileSync(path.join(SANDBOX_OUTPUT_DIRECTORY, "page.html"), html);
}

function bundleScript(entryPath: string, globalName?: string, constants?: Record<string, string>): string {
	const { outputFiles } = buildSync({
		entryPoints: [path.join(SOURCE_DIRECTORY, entryPath)],
		bundle: true,
		format: "iife",
		globalName,
		target: BROWSER_TARGETS,
		loader: { ".ttf": "binary", ".wasm": "binary" },
		// Emscripten builds a URL from this value even when it is given the WebAssembly bytes. It never loads that URL.
		define: { "import.meta.url": '"file:///"', ...constants },
		minify: true,
		write: false,
	});
	return outputFiles[0].text;
}

/** Allows no network or file source, and no script other than scripts. */
function createSecurityPolicy(scripts: readonly string[]): string {
	const hashSources = scripts.map((script) => `'sha256-${createHash("sha256").update(script).digest("base64")}'`);
	return [
		"default-src 'none'",
		`script-src ${hashSources.join(" ")} 'wasm-unsafe-eval'`,
		"worker-src blob:",
		"style-src 'unsafe-inline'",
		"img-src data: blob:",
		"font-src data: blob:",
		"base-uri 'none'",
		"form-action 'none'",
	].join("; ");
}
