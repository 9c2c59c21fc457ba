import Copy from "lucide-react-native/icons/copy";
import Crop from "lucide-react-native/icons/crop";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import ScanText from "lucide-react-native/icons/scan-text";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { LoadedDocument } from "@/components/documents/DocumentLoader";
import { DocumentMenu } from "@/components/documents/DocumentMenu";
import { useAppNavigation } from "@/components/navigation/routes";
import { MenuRow } from "@/components/ui/MenuRow";
import { RoundButton } from "@/components/ui/RoundButton";
import { useCopyDocumentText } from "../hooks/useCopyDocumentText";
import { useEditScan } from "../hooks/useEditScan";

export function MoreButton({ document, pages }: LoadedDocument): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const editScan = useEditScan({ document, pages });
	const copyDocumentText = useCopyDocumentText({ document, pages });
	const [isMenuOpen, setIsMenuOpen] = useState(false);
	return (
		<>
			<RoundButton icon={EllipsisVertical} label={t("common.more")} onPress={() => setIsMenuOpen(true)} />
			{isMenuOpen && (
				<DocumentMenu document={document} onDelete={navigation.goBack} onClose={() => setIsMenuOpen(false)}>
					{copyDocumentText && (
						<MenuRow
							icon={Copy}
							label={t("document.copyText")}
							onPress={() => {
								setIsMenuOpen(false);
								copyDocumentText();
							}}
						/>
					)}
					{editScan && (
						<MenuRow
							icon={Crop}
							label={t("document.editScan")}
							onPress={() => {
								setIsMenuOpen(false);
								editScan();
							}}
						/>
					)}
					<MenuRow
						icon={ScanText}
						label={t(document.extractionPath ? "extraction.open" : "extraction.extract")}
						onPress={() => {
							setIsMenuOpen(false);
							navigation.navigate("Extraction", { documentIds: [document.id] });
						}}
					/>
				</DocumentMenu>
			)}
		</>
	);
}
