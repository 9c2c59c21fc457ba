import FileUp from "lucide-react-native/icons/file-up";
import Files from "lucide-react-native/icons/files";
import Images from "lucide-react-native/icons/images";
import ScanLine from "lucide-react-native/icons/scan-line";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useVaultNavigation } from "@/components/navigation/vaultRoutes";
import { RowCard } from "@/components/ui/Card";
import { MenuRow } from "@/components/ui/MenuRow";
import { ModalSheet } from "@/components/ui/ModalSheet";
import type { VaultImport } from "../hooks/useVaultImport";

export function AddToVaultSheet({
	vaultImport,
	onClose,
}: {
	vaultImport: VaultImport;
	onClose: () => void;
}): ReactNode {
	const { t } = useTranslation();
	const navigation = useVaultNavigation();
	const sources = [
		{ name: "camera", icon: ScanLine, openSource: () => navigation.navigate("VaultScan") },
		{ name: "library", icon: Files, openSource: () => navigation.navigate("VaultLibraryPicker") },
		{ name: "photos", icon: Images, openSource: vaultImport.pickPhotos },
		{ name: "file", icon: FileUp, openSource: vaultImport.pickFiles },
	] as const;
	return (
		<ModalSheet title={t("vault.add")} onClose={onClose}>
			<RowCard>
				{sources.map(({ name, icon, openSource }) => (
					<MenuRow
						key={name}
						icon={icon}
						tone="primary"
						label={t(`vault.sources.${name}.label`)}
						description={t(`vault.sources.${name}.description`)}
						hasChevron
						onPress={() => {
							onClose();
							openSource();
						}}
					/>
				))}
			</RowCard>
		</ModalSheet>
	);
}
