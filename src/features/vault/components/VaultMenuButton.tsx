import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import FolderOutput from "lucide-react-native/icons/folder-output";
import KeyRound from "lucide-react-native/icons/key-round";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "@/components/navigation/routes";
import { RowCard } from "@/components/ui/Card";
import { MenuRow } from "@/components/ui/MenuRow";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { RoundButton } from "@/components/ui/RoundButton";
import type { DocumentRecord } from "@/domain/document";
import { useVault } from "@/stores/vaultHooks";

export function VaultMenuButton({ documents }: { documents: readonly DocumentRecord[] }): ReactNode {
	const { t } = useTranslation();
	const vault = useVault();
	const navigation = useAppNavigation();
	const [isMenuOpen, setIsMenuOpen] = useState(false);

	function changePin(): void {
		setIsMenuOpen(false);
		navigation.navigate("VaultPin", { purpose: "changePin" });
	}

	function moveAllDocuments(): void {
		setIsMenuOpen(false);
		vault.setPendingMove({ target: "library", documentIds: documents.map(({ id }) => id) });
	}

	return (
		<>
			<RoundButton icon={EllipsisVertical} label={t("vault.menu")} onPress={() => setIsMenuOpen(true)} />
			{isMenuOpen && (
				<ModalSheet title={t("common.tabs.Vault")} onClose={() => setIsMenuOpen(false)}>
					<RowCard>
						<MenuRow icon={KeyRound} label={t("vault.settings.changePin.label")} hasChevron onPress={changePin} />
						{documents.length > 0 && (
							<MenuRow
								icon={FolderOutput}
								label={t("vault.move.all.label")}
								description={t("vault.move.all.description")}
								hasChevron
								onPress={moveAllDocuments}
							/>
						)}
					</RowCard>
				</ModalSheet>
			)}
		</>
	);
}
