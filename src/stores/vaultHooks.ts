import { useQuery } from "@tanstack/react-query";
import { createContext } from "react";
import { useStore } from "zustand";
import { useRequiredContext } from "@/lib/useRequiredContext";
import { useLifecycleState, usePlatform } from "@/platform/PlatformContext";
import type { BiometricType } from "@/platform/security";
import type { Vault, VaultState } from "@/services/vault/Vault";
import { useServices } from "./ServicesContext";

export const VaultContext = createContext<Vault | null>(null);

export function useVault(): Vault {
	return useRequiredContext(VaultContext, "VaultContext");
}

export function useVaultStore<Selection>(selector: (state: VaultState) => Selection): Selection {
	return useStore(useVault().store, selector);
}

/** Returns true where useServices returns the unlocked vault's services instead of the library's. */
export function useIsInVault(): boolean {
	return useServices() !== useVault().library;
}

/** Returns null if none is enrolled. It checks again after a visit to the system settings. */
export function useBiometricType(): BiometricType | null {
	const { biometrics } = usePlatform();
	const { data } = useQuery<BiometricType | null>({
		queryKey: ["biometricType", useLifecycleState() === "background"],
		queryFn: () => biometrics.getEnrolledType(),
		placeholderData: (previousType) => previousType,
	});
	return data ?? null;
}
