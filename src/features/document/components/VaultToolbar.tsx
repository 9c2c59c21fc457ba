import Crop from "lucide-react-native/icons/crop";
import ListChecks from "lucide-react-native/icons/list-checks";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { LoadedDocument } from "@/components/documents/DocumentLoader";
import { useVaultNavigation } from "@/components/navigation/vaultRoutes";
import { Toolbar, ToolbarButton } from "@/components/ui/Toolbar";
import { useMoveAction } from "@/components/vault/useMoveAction";
import { useEditScan } from "../hooks/useEditScan";
import { FieldsSheet } from "./FieldsSheet";

/** Replaces DocumentToolbar in the vault, which offers no action that writes an unencrypted copy. */
export function VaultToolbar({ document, pages }: LoadedDocument): ReactNode {
	const { t } = useTranslation();
	const navigation = useVaultNavigation();
	const editScan = useEditScan({ document, pages });
	const moveAction = useMoveAction(document.id);
	const [areFieldsOpen, setAreFieldsOpen] = useState(false);

	function editFields(): void {
		setAreFieldsOpen(false);
		navigation.navigate("Extraction", { documentIds: [document.id] });
	}

	return (
		<Toolbar>
			<ToolbarButton
				icon={ListChecks}
				label={t("vault.details")}
				onPress={document.extractionPath ? () => setAreFieldsOpen(true) : editFields}
			/>
			{editScan && <ToolbarButton icon={Crop} label={t("document.editScan")} onPress={editScan} />}
			<ToolbarButton {...moveAction} />
			{areFieldsOpen && <FieldsSheet document={document} onEdit={editFields} onClose={() => setAreFieldsOpen(false)} />}
		</Toolbar>
	);
}
