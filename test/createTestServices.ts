import { createServices } from "@/services/AppServices";
import { startServices } from "@/services/startServices";
import { createTestPlatform, type TestPlatform } from "./createTestPlatform";

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;

/** Launches the services. Passing the platform of earlier services simulates a restart. */
export async function createTestServices(existingPlatform?: TestPlatform) {
	const platform = existingPlatform ?? (await createTestPlatform());
	const services = { ...createServices(platform), platform };
	await startServices(services);
	return services;
}
