import Lock from "lucide-react-native/icons/lock";
import Plus from "lucide-react-native/icons/plus";
import { type ComponentType, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FileImportSheet } from "@/components/import/FileImportSheet";
import { ActionButton } from "@/components/ui/ActionButton";
import { RoundButton } from "@/components/ui/RoundButton";
import { Screen } from "@/components/ui/Screen";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { TabTitleBar } from "@/components/ui/TopBar";
import type { DocumentRecord } from "@/domain/document";
import { useDocumentStore } from "@/stores/documentHooks";
import { useVault, useVaultStore } from "@/stores/vaultHooks";
import { AddToVaultSheet } from "./components/AddToVaultSheet";
import { MoveFlow } from "./components/MoveFlow";
import { PendingPhotosSheet } from "./components/PendingPhotosSheet";
import { VaultIllustration } from "./components/VaultIllustration";
import { VaultMenuButton } from "./components/VaultMenuButton";
import { usePendingScan } from "./hooks/usePendingScan";
import { useVaultImport } from "./hooks/useVaultImport";

/** Both come from the Library feature, and here they read the vault's services. */
type VaultListScreenProps = {
	DocumentBrowser: ComponentType<{ documents: readonly DocumentRecord[] }>;
	/** Unfinished scans and unreadable documents. DocumentBrowser includes them. */
	notices: ReactNode;
};

export function VaultListScreen({ DocumentBrowser, notices }: VaultListScreenProps): ReactNode {
	const { t } = useTranslation();
	const vault = useVault();
	const documents = useDocumentStore((state) => state.documents);
	const pendingMove = useVaultStore((state) => state.pendingMove);
	const vaultImport = useVaultImport();
	usePendingScan();
	const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
	const openAddSheet = (): void => setIsAddSheetOpen(true);
	return (
		<Screen>
			<TabTitleBar title={t("common.tabs.Vault")}>
				<RoundButton icon={Lock} label={t("vault.lock")} onPress={() => vault.lockVault()} />
				<RoundButton icon={Plus} label={t("vault.add")} onPress={openAddSheet} />
				<VaultMenuButton documents={documents} />
			</TabTitleBar>
			{documents.length > 0 ? (
				<DocumentBrowser documents={documents} />
			) : (
				<>
					{notices}
					<StatusMessage
						illustration={<VaultIllustration />}
						title={t("vault.emptyTitle")}
						description={t("vault.emptyDescription")}
					>
						<ActionButton icon={Plus} label={t("library.addDocument")} onPress={openAddSheet} />
					</StatusMessage>
				</>
			)}
			{isAddSheetOpen && <AddToVaultSheet vaultImport={vaultImport} onClose={() => setIsAddSheetOpen(false)} />}
			{pendingMove && <MoveFlow move={pendingMove} />}
			<FileImportSheet fileImport={vaultImport} />
			<PendingPhotosSheet />
		</Screen>
	);
}
