import FolderOutput from "lucide-react-native/icons/folder-output";
import Shield from "lucide-react-native/icons/shield";
import { useTranslation } from "react-i18next";
import type { IconComponent } from "@/components/ui/ThemedIcon";
import { useIsInVault, useVault } from "@/stores/vaultHooks";
import { useMoveToVault } from "./useMoveToVault";

type MoveAction = { icon: IconComponent; label: string; onPress: () => void };

/** Returns "Move to vault" for a library document, and "Move to Library" for a vault document. */
export function useMoveAction(documentId: string): MoveAction {
	const { t } = useTranslation();
	const vault = useVault();
	const moveToVault = useMoveToVault();
	const documentIds = [documentId];
	if (!useIsInVault())
		return { icon: Shield, label: t("vault.move.vault.action"), onPress: () => moveToVault(documentIds) };
	return {
		icon: FolderOutput,
		label: t("vault.move.library.action"),
		onPress: () => vault.setPendingMove({ target: "library", documentIds }),
	};
}
