import { createContext } from "react";
import { createStore, type StoreApi, useStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { type Settings, settingsSchema } from "@/domain/settings";
import { useRequiredContext } from "@/lib/useRequiredContext";
import type { KeyValueStores } from "@/platform/KeyValueStore";

const FORMAT_VERSION = 1;

export function createSettingsStore(keyValueStores: KeyValueStores): StoreApi<Settings> {
	const keyValueStore = keyValueStores.openStore("settings");
	return createStore<Settings>()(
		persist(() => settingsSchema.parse({}), {
			name: "settings",
			version: FORMAT_VERSION,
			merge: (storedSettings) => settingsSchema.parse(storedSettings ?? {}),
			storage: createJSONStorage(() => ({
				getItem: (key) => keyValueStore.getString(key) ?? null,
				setItem: (key, value) => keyValueStore.setString(key, value),
				removeItem: (key) => keyValueStore.removeKey(key),
			})),
		}),
	);
}

export const SettingsStoreContext = createContext<StoreApi<Settings> | null>(null);

/** Returns a persisted setting and its setter. */
export function useSetting<Key extends keyof Settings>(key: Key): [Settings[Key], (value: Settings[Key]) => void] {
	const store = useRequiredContext(SettingsStoreContext, "SettingsStoreContext");
	const value = useStore(store, (settings) => settings[key]);
	return [value, (newValue) => store.setState({ [key]: newValue })];
}
