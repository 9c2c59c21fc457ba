import type { QueryClient } from "@tanstack/react-query";
import type { StoreApi } from "zustand";
import type { Settings } from "@/domain/settings";
import type { DevicePlatform } from "@/platform/DevicePlatform";
import { type AppServices, createServices } from "@/services/AppServices";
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

export function createAppInstance(platform: DevicePlatform): AppInstance {
	const services = createServices(platform);
	return {
		services,
		settingsStore: createSettingsStore(platform.keyValueStores),
		queryClient: createQueryClient(),
		vault: new Vault(services),
	};
}
