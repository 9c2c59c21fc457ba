import FileOutput from "lucide-react-native/icons/file-output";
import Highlighter from "lucide-react-native/icons/highlighter";
import Languages from "lucide-react-native/icons/languages";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import MessageCircleQuestionMark from "lucide-react-native/icons/message-circle-question-mark";
import Signature from "lucide-react-native/icons/signature";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "@/components/navigation/routes";
import { Toolbar, ToolbarButton } from "@/components/ui/Toolbar";

export function DocumentToolbar({ documentId, pageIndex }: { documentId: string; pageIndex: number }): ReactNode {
	const { t } = useTranslation();
	const { navigate } = useAppNavigation();
	return (
		<Toolbar>
			<ToolbarButton
				icon={Highlighter}
				label={t("document.actions.annotate")}
				onPress={() => navigate("Annotate", { documentId, pageIndex })}
			/>
			<ToolbarButton
				icon={Signature}
				label={t("document.actions.sign")}
				onPress={() => navigate("Annotate", { documentId, pageIndex, tool: "sign" })}
			/>
			<ToolbarButton
				icon={Languages}
				label={t("document.actions.translate")}
				onPress={() => navigate("Translate", { documentId, pageIndex })}
			/>
			<ToolbarButton
				icon={MessageCircleQuestionMark}
				label={t("qa.label")}
				onPress={() => navigate("Questions", { documentId })}
			/>
			<ToolbarButton
				icon={FileOutput}
				label={t("document.actions.export")}
				onPress={() => navigate("Export", { documentId })}
			/>
			<ToolbarButton
				icon={LayoutGrid}
				label={t("common.tabs.Tools")}
				onPress={() => navigate("DocumentTools", { documentId })}
			/>
		</Toolbar>
	);
}
