import { readFileSync } from "node:fs";
import path from "node:path";
import { runInNewContext } from "node:vm";
import type { BergamotRuntime } from "../../src/sandbox/translation/BergamotModule";

const ENGINE_PATH = path.resolve(
	__dirname,
	"../../node_modules/@browsermt/bergamot-translator/worker/bergamot-translator-worker",
);

/** The package's Emscripten script is not a module: it extends a variable named Module and needs sloppy mode. */
export function readGlueFunctionSource(): string {
	return `function runGlueScript(Module) {\n${readFileSync(`${ENGINE_PATH}.js`, "utf8")}\n}`;
}

/** The script assigns globals, so each runtime has its own context. */
export function createNodeRuntime(): BergamotRuntime {
	return {
		runGlueScript: runInNewContext(`(${readGlueFunctionSource()})`, { console, crypto, performance, TextDecoder }),
		wasmBytes: readFileSync(`${ENGINE_PATH}.wasm`),
	};
}
