import assert from "node:assert/strict";
import { globSync, readFileSync } from "node:fs";
import path from "node:path";
import { type NodePath, parseSync, transformFileSync, traverse, type types } from "@babel/core";

/** Compiles as Metro does, so the check also sees functions that React Compiler moves out of a worklet. */
const METRO_CALLER = {
	name: "metro",
	platform: "android",
	engine: "hermes",
	supportsReactCompiler: true,
	supportsStaticESM: true,
};
const WORKLET_SOURCE = /"worklet"|runWorklet\(|react-native-reanimated/;

type Identifier = NodePath<types.Identifier>;

const programsByPath = new Map<string, NodePath<types.Program>>();

function compileProgram(filePath: string): NodePath<types.Program> {
	if (!programsByPath.has(filePath)) {
		const output = transformFileSync(filePath, { presets: ["babel-preset-expo"], caller: METRO_CALLER });
		// Parsing the output again gives generated nodes positions and bindings.
		traverse(parseSync(output?.code ?? "") as types.File, {
			Program: (program) => void programsByPath.set(filePath, program),
		});
	}
	return programsByPath.get(filePath) as NodePath<types.Program>;
}

/** Returns the declaration of name, following imports within src/. Returns undefined for a global or a library's export. */
function findDeclaration(filePath: string, { scope }: NodePath, name: string): NodePath | undefined {
	const declaration = scope.getBinding(name)?.path;
	if (!declaration?.isImportSpecifier()) return declaration;
	const source = (declaration.parent as types.ImportDeclaration).source.value;
	const modulePath = source.startsWith(".") ? path.join(filePath, "..", source) : source.replace(/^@\//, "src/");
	const [importedPath] = globSync(`${modulePath}.{ts,tsx}`);
	if (!importedPath) return undefined;
	return findDeclaration(
		importedPath,
		compileProgram(importedPath),
		(declaration.node.imported as types.Identifier).name,
	);
}

/** The worklets plugin has replaced every worklet with a call to its factory. */
function isPlainFunction(filePath: string, identifier: Identifier): boolean {
	const declaration = findDeclaration(filePath, identifier, identifier.node.name);
	const value = declaration?.isVariableDeclarator() ? declaration.get("init") : declaration;
	return value?.isFunction() ?? false;
}

/** A factory copies its captured values when it is called, and worklets are not hoisted. */
function isDeclaredLater(identifier: Identifier): boolean {
	const binding = identifier.scope.getBinding(identifier.node.name);
	const isSameFunction = binding?.scope.getFunctionParent() === identifier.scope.getFunctionParent();
	return (
		isSameFunction && binding?.kind !== "hoisted" && (binding?.identifier.start ?? 0) > (identifier.node.start ?? 0)
	);
}

function findViolations(filePath: string): string[] {
	const violations: string[] = [];
	compileProgram(filePath).traverse({
		CallExpression(call) {
			const callee = call.get("callee");
			const [argument] = call.get("arguments");
			const isWorkerCall = callee.isMemberExpression() && callee.get("property").isIdentifier({ name: "runWorklet" });
			if (isWorkerCall && argument.isIdentifier() && isPlainFunction(filePath, argument)) {
				violations.push(`${filePath}: ${argument} lacks a "worklet" directive`);
			}

			const isFactoryCall = callee.isFunctionExpression() && callee.node.id?.name.endsWith("Factory");
			if (!isFactoryCall || !argument.isArrayExpression()) return;
			for (const captured of argument.get("elements")) {
				if (!captured.isIdentifier()) continue;
				const runsOnJsThread = callee.toString().includes(`scheduleOnRN(${captured}`);
				if (!runsOnJsThread && isPlainFunction(filePath, captured)) {
					violations.push(`${filePath}: ${captured} lacks a "worklet" directive`);
				}
				if (isDeclaredLater(captured)) violations.push(`${filePath}: ${captured} is captured before its declaration`);
			}
		},
	});
	return violations;
}

/** Asserts that worklets call only worklets. Any other call throws on a phone, but succeeds in the preview and in Jest. */
export function checkWorkletDirectives(): void {
	const filePaths = globSync("src/**/*.{ts,tsx}").filter(
		(filePath) => !filePath.includes(".test.") && WORKLET_SOURCE.test(readFileSync(filePath, "utf8")),
	);
	assert.ok(filePaths.length > 0, `No file matches WORKLET_SOURCE ${WORKLET_SOURCE}`);
	const violations = filePaths.flatMap(findViolations);
	assert.deepEqual(violations, [], violations.join("\n"));
}
