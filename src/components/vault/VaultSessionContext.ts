import { createContext } from "react";
import { useRequiredContext } from "@/lib/useRequiredContext";
import type { VaultSession } from "@/services/vault/VaultSession";

export const VaultSessionContext = createContext<VaultSession | null>(null);

export function useVaultSession(): VaultSession {
	return useRequiredContext(VaultSessionContext, "VaultSessionContext");
}
