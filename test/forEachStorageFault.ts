import { createTestServices, type TestServices } from "./createTestServices";
import type { StorageFault } from "./fakes/MemoryFileStorage";

type FaultScenario<State> = {
	prepareState: (services: TestServices) => Promise<State>;
	runOperation: (services: TestServices, state: State) => Promise<unknown>;
	/** Receives restarted services. */
	verifyState: (services: TestServices, state: State) => Promise<void>;
};

/** Runs the scenario once per storage change of runOperation, with fault injected at that change, then once without it. */
export async function forEachStorageFault<State>(fault: StorageFault, scenario: FaultScenario<State>) {
	for (let changeIndex = 0, hasFaulted = true; hasFaulted; changeIndex++) {
		const services = await createTestServices();
		const state = await scenario.prepareState(services);
		services.platform.files.injectFault(fault, changeIndex);
		const [outcome] = await Promise.allSettled([scenario.runOperation(services, state)]);
		hasFaulted = services.platform.files.clearFault();
		if (!hasFaulted && outcome.status === "rejected") throw outcome.reason;
		await scenario.verifyState(await createTestServices(services.platform), state);
	}
}
