import { type Context, createContext, runInContext } from "node:vm";

type CompiledWorklet = { name: string; __initData?: { code: string }; __closure?: unknown[] };

function transferValue(value: unknown, context: Context): unknown {
	if (typeof value !== "function") return structuredClone(value);
	const { name, __initData, __closure = [] } = value as CompiledWorklet;
	if (!__initData) throw new Error(`Function ${name} lacks a "worklet" directive`);
	if (__closure.includes(undefined)) throw new Error(`Worklet ${name} captures a variable before its declaration`);
	const closure = __closure.map((capturedValue) => transferValue(capturedValue, context));
	return runInContext(__initData.code, context).bind({ __closure: closure });
}

/** Rebuilds worklet in a new JavaScript context from its source text and captured values, as a worklet runtime does. */
export function isolateWorklet<Worklet>(worklet: Worklet): Worklet {
	return transferValue(worklet, createContext()) as Worklet;
}
