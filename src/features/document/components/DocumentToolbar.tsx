import Copy from "lucide-react-native/icons/copy";
import Crop from "lucide-react-native/icons/crop";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import MessageCircleQuestionMark from "lucide-react-native/icons/message-circle-question-mark";
import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { LoadedDocument } from "@/components/documents/DocumentLoader";
import { useCopyText } from "@/components/documents/useCopyText";
import { useShowError } from "@/components/errors/useShowError";
import { useAppNavigation } from "@/components/navigation/routes";
import { Toolbar, ToolbarButton } from "@/components/ui/Toolbar";
import { shareDocument } from "@/services/documents/shareDocument";
import { getDocumentText } from "@/services/search/documentText";
import { useServices } from "@/stores/ServicesContext";
import { useEditScan } from "../hooks/useEditScan";

export function DocumentToolbar({ document, pages }: LoadedDocument): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const services = useServices();
	const showError = useShowError();
	const copyText = useCopyText();
	const editScan = useEditScan({ document, pages });
	return (
		<Toolbar>
			<ToolbarButton
				icon={Share}
				label={t("common.share")}
				onPress={() => shareDocument(services, document.id).catch(showError)}
			/>
			<ToolbarButton
				icon={Copy}
				label={t("document.copyText")}
				isDisabled={pages.every((page) => page.ocrText === "") || pages.some((page) => page.isTextPending)}
				onPress={() => getDocumentText(document, pages).then(copyText, showError)}
			/>
			{editScan && <ToolbarButton icon={Crop} label={t("document.editScan")} onPress={editScan} />}
			<ToolbarButton
				icon={MessageCircleQuestionMark}
				label={t("qa.label")}
				onPress={() => navigation.navigate("Questions", { documentId: document.id })}
			/>
			<ToolbarButton
				icon={LayoutGrid}
				label={t("common.tabs.Tools")}
				onPress={() => navigation.navigate("DocumentTools", { documentId: document.id })}
			/>
		</Toolbar>
	);
}
