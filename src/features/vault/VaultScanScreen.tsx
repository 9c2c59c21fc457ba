import type { ReactNode } from "react";
import { useVaultNavigation } from "@/components/navigation/vaultRoutes";
import { FullScreenCapture } from "@/components/scan/FullScreenCapture";

export function VaultScanScreen(): ReactNode {
	const navigation = useVaultNavigation();
	return (
		<FullScreenCapture onDone={(draftId) => navigation.replace("Review", { draftId })} onClose={navigation.goBack} />
	);
}
