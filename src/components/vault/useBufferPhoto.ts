import type { PhotoRunner, PhotoTarget } from "@/services/vault/PhotoBuffer";
import { useServices } from "@/stores/ServicesContext";
import { useIsInVault, useVault } from "@/stores/vaultHooks";

/** Returns a function that lets a photo survive a lock of the vault. Outside the vault it only passes sourceUri on. */
export function useBufferPhoto(): (sourceUri: string | Promise<string>, getTarget: () => PhotoTarget) => PhotoRunner {
	const vault = useVault();
	const services = useServices();
	if (!useIsInVault()) return (sourceUri) => async (storePhoto) => storePhoto(await sourceUri);
	const isLocked = (): boolean => vault.store.getState().session?.services !== services;
	return (sourceUri, getTarget) => vault.photos.bufferPhoto(sourceUri, getTarget, isLocked);
}
