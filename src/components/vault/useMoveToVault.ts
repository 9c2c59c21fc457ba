import { useAppNavigation } from "@/components/navigation/routes";
import { useVault } from "@/stores/vaultHooks";

/** Returns a function that opens the Vault tab, which confirms and runs the move once the user has unlocked it. */
export function useMoveToVault(): (documentIds: readonly string[]) => void {
	const vault = useVault();
	const navigation = useAppNavigation();
	return (documentIds) => {
		vault.setPendingMove({ target: "vault", documentIds });
		navigation.popTo("Tabs", { screen: "Vault" });
	};
}
