import { useEffect } from "react";
import { useVaultNavigation } from "@/components/navigation/vaultRoutes";
import { useVault, useVaultStore } from "@/stores/vaultHooks";

/** Opens the camera again if its permission prompt locked the vault. */
export function usePendingScan(): void {
	const vault = useVault();
	const navigation = useVaultNavigation();
	const isScanPending = useVaultStore((state) => state.isScanPending);
	useEffect(() => {
		if (!isScanPending) return;
		// The navigator's mount effect runs after this one, and would replace the state with its initial state.
		const timer = setTimeout(() => {
			vault.setScanPending(false);
			navigation.navigate("VaultScan");
		});
		return () => clearTimeout(timer);
	}, [isScanPending, vault, navigation]);
}
