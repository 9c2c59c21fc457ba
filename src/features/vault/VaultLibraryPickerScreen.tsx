import Files from "lucide-react-native/icons/files";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useVaultNavigation } from "@/components/navigation/vaultRoutes";
import { DocumentPickerList } from "@/components/tools/DocumentPickerList";
import { ActionButton } from "@/components/ui/ActionButton";
import { IconBadge } from "@/components/ui/IconBadge";
import { Screen, ScreenFooter } from "@/components/ui/Screen";
import { ScreenHeading } from "@/components/ui/ScreenHeading";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { TopBar } from "@/components/ui/TopBar";
import { sortDocuments } from "@/domain/search/sortDocuments";
import { toggleItem } from "@/lib/toggleItem";
import { ServicesContext } from "@/stores/ServicesContext";
import { useVault } from "@/stores/vaultHooks";

export function VaultLibraryPickerScreen(): ReactNode {
	const { t } = useTranslation();
	const vault = useVault();
	const navigation = useVaultNavigation();
	const documents = useStore(vault.library.documents.store, (state) => state.documents);
	const [selectedIds, setSelectedIds] = useState<string[]>([]);

	function toggleDocument(documentId: string): void {
		setSelectedIds([...toggleItem(selectedIds, documentId)]);
	}

	if (documents.length === 0) {
		return (
			<Screen>
				<TopBar />
				<StatusMessage
					illustration={<IconBadge icon={Files} tone="primary" size="display" />}
					title={t("vault.picker.emptyTitle")}
					description={t("vault.picker.emptyDescription")}
				>
					<ActionButton label={t("library.scan")} onPress={() => navigation.replace("VaultScan")} />
				</StatusMessage>
			</Screen>
		);
	}
	return (
		<Screen>
			<TopBar center={t("vault.add")} />
			<ServicesContext value={vault.library}>
				<DocumentPickerList
					documents={sortDocuments(documents, "newest")}
					selectedIds={selectedIds}
					onPress={toggleDocument}
					heading={<ScreenHeading title={t("vault.picker.title")} />}
				/>
			</ServicesContext>
			<ScreenFooter>
				<ActionButton
					label={t("vault.move.vault.action")}
					isDisabled={selectedIds.length === 0}
					onPress={() => vault.setPendingMove({ target: "vault", documentIds: selectedIds })}
				/>
			</ScreenFooter>
		</Screen>
	);
}
