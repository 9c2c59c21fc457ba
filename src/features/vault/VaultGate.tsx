import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useEffect } from "react";
import { logUnexpectedError } from "@/components/errors/useShowError";
import { LoadingIndicator } from "@/components/ui/LoadingIndicator";
import { Screen } from "@/components/ui/Screen";
import { useVault, useVaultStore } from "@/stores/vaultHooks";
import { KeyUnavailableMessage } from "./components/KeyUnavailableMessage";
import { SetUpFlow } from "./components/SetUpFlow";
import { UnlockForm } from "./components/UnlockForm";
import { VaultScope } from "./components/VaultScope";
import { useBiometricUnlock } from "./hooks/useBiometricUnlock";

/** Mounts children on the vault's services while it is unlocked, and locks it when the tab loses focus. */
export function VaultGate({ children }: { children: ReactNode }): ReactNode {
	const vault = useVault();
	const status = useVaultStore((state) => state.status);
	const session = useVaultStore((state) => state.session);
	const isFocused = useIsFocused();
	const biometricUnlock = useBiometricUnlock();
	useEffect(() => {
		if (isFocused) return () => void vault.leaveVault().catch(logUnexpectedError);
	}, [isFocused, vault]);

	// Unmounting the forms also discards a partly typed PIN.
	if (!isFocused) return null;
	if (session) return <VaultScope session={session}>{children}</VaultScope>;
	return (
		<Screen>
			{status === "loading" && <LoadingIndicator />}
			{status === "absent" && <SetUpFlow />}
			{status === "ready" && <UnlockForm biometricUnlock={biometricUnlock} />}
			{status === "keyUnavailable" && <KeyUnavailableMessage />}
		</Screen>
	);
}
