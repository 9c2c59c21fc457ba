import type { ExternalFile } from "@/platform/FilePicker";
import type { PhotoTarget } from "@/services/vault/PhotoBuffer";
import { useServices } from "@/stores/ServicesContext";
import { useIsInVault, useVault } from "@/stores/vaultHooks";

/** Returns a function that opens the gallery. In the vault, getTarget names the scan that the photos join after a lock. */
export function usePickScanPhotos(): (getTarget: () => PhotoTarget) => Promise<ExternalFile[]> {
	const vault = useVault();
	const { filePicker } = useServices().platform;
	return useIsInVault() ? (getTarget) => vault.pickScanPhotos(getTarget) : () => filePicker.pickPhotos();
}
