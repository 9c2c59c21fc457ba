import FileInput from "lucide-react-native/icons/file-input";
import Plus from "lucide-react-native/icons/plus";
import ScanLine from "lucide-react-native/icons/scan-line";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "@/components/navigation/routes";
import { RowCard } from "@/components/ui/Card";
import { MenuRow } from "@/components/ui/MenuRow";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { RoundButton } from "@/components/ui/RoundButton";

export function AddDocumentButton({ onImport }: { onImport: () => void }): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const [isSheetOpen, setIsSheetOpen] = useState(false);

	function openScan(): void {
		setIsSheetOpen(false);
		navigation.navigate("Tabs", { screen: "Scan" });
	}

	function startImport(): void {
		setIsSheetOpen(false);
		onImport();
	}

	return (
		<>
			<RoundButton icon={Plus} label={t("library.addDocument")} onPress={() => setIsSheetOpen(true)} />
			{isSheetOpen && (
				<ModalSheet title={t("library.addDocument")} onClose={() => setIsSheetOpen(false)}>
					<RowCard>
						<MenuRow
							icon={ScanLine}
							tone="primary"
							label={t("library.scan")}
							description={t("library.scanDescription")}
							hasChevron
							onPress={openScan}
						/>
						<MenuRow
							icon={FileInput}
							tone="primary"
							label={t("fileImport.action")}
							description={t("fileImport.actionDescription")}
							hasChevron
							onPress={startImport}
						/>
					</RowCard>
				</ModalSheet>
			)}
		</>
	);
}
