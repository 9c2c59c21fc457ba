import assert from "node:assert/strict";
import { globSync, readFileSync } from "node:fs";

const WORKLET_FILES = "src/domain/detection/**/*.ts";
/** Only comments and white space may precede the directive. */
const FILE_DIRECTIVE = /^(\s|\/\/.*\n|\/\*([^*]|\*(?!\/))*\*\/)*"worklet";/;

/** Page detection runs in a worklet runtime, where a function without the directive throws. The preview has no such runtime. */
export function checkWorkletDirectives(): void {
	const filePaths = globSync(WORKLET_FILES).filter((filePath) => !filePath.endsWith(".test.ts"));
	assert.ok(filePaths.length > 0, `No file matches ${WORKLET_FILES}`);
	const failingPaths = filePaths.filter((filePath) => !FILE_DIRECTIVE.test(readFileSync(filePath, "utf8")));
	assert.deepEqual(failingPaths, [], `Files lack a file-level "worklet" directive: ${failingPaths.join(", ")}`);
}
