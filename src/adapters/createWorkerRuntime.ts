import { createWorkletRuntime, runOnRuntimeAsync, type WorkletRuntime } from "react-native-worklets";
import type { WorkerRuntime } from "@/platform/system";

/** The runtime starts on first use, so that it adds nothing to the launch time. */
export function createWorkerRuntime(): WorkerRuntime {
	let runtime: WorkletRuntime | undefined;
	return {
		runWorklet: async (worklet, ...workletArguments) => {
			runtime ??= createWorkletRuntime({ name: "worker" });
			return runOnRuntimeAsync(runtime, worklet, ...workletArguments);
		},
	};
}
