import LayoutGrid from "lucide-react-native/icons/layout-grid";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "@/components/navigation/routes";
import { FilterChip } from "@/components/ui/FilterChip";
import { RoundButton } from "@/components/ui/RoundButton";
import type { DocumentRecord } from "@/domain/document";
import { passwordTool } from "../definitions";
import { useOpenTool } from "../useOpenTool";

/** Top bar buttons that continue with document in Password or in any other tool. */
export function NextToolButtons({ document }: { document: DocumentRecord }): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const openTool = useOpenTool();
	return (
		<>
			{!document.passwordProtected && (
				<RoundButton
					icon={passwordTool.icon}
					label={t("protectTools.password.title")}
					onPress={() => openTool(passwordTool, document.id)}
				/>
			)}
			<FilterChip
				icon={LayoutGrid}
				label={t("common.tabs.Tools")}
				onPress={() => navigation.navigate("DocumentTools", { documentId: document.id })}
			/>
		</>
	);
}
