import type { QueryClient } from "@tanstack/react-query";
import type { StoreApi } from "zustand";
import { logUnexpectedError } from "@/components/errors/useShowError";
import type { Settings } from "@/domain/settings";
import type { DevicePlatform } from "@/platform/DevicePlatform";
import { type AppServices, createServices } from "@/services/AppServices";
import { startServices } from "@/services/startServices";
import { Vault } from "@/services/vault/Vault";
import { createQueryClient } from "@/stores/createQueryClient";
import { createSettingsStore } from "@/stores/settingsStore";

/** All state of a running app. No module holds state of its own. */
export type AppInstance = {
	services: AppServices;
	settingsStore: StoreApi<Settings>;
	queryClient: QueryClient;
	vault: Vault;
};

/** Call it once per JavaScript runtime. Android mounts the root component again when it recreates the activity. */
export function startAppInstance(platform: DevicePlatform): AppInstance {
	const services = createServices(platform);
	const vault = new Vault(services);
	startServices(services)
		.finally(() => vault.loadVault())
		.catch(logUnexpectedError);
	return {
		services,
		settingsStore: createSettingsStore(platform.keyValueStores),
		queryClient: createQueryClient(),
		vault,
	};
}
