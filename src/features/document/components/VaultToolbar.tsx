import Crop from "lucide-react-native/icons/crop";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { LoadedDocument } from "@/components/documents/DocumentLoader";
import { Toolbar, ToolbarButton } from "@/components/ui/Toolbar";
import { useMoveAction } from "@/components/vault/useMoveAction";
import { useEditScan } from "../hooks/useEditScan";

/** Replaces DocumentToolbar in the vault, which offers no action that writes an unencrypted copy. */
export function VaultToolbar({ document, pages }: LoadedDocument): ReactNode {
	const { t } = useTranslation();
	const editScan = useEditScan({ document, pages });
	const moveAction = useMoveAction(document.id);
	return (
		<Toolbar>
			{editScan && <ToolbarButton icon={Crop} label={t("document.editScan")} onPress={editScan} />}
			<ToolbarButton {...moveAction} />
		</Toolbar>
	);
}
