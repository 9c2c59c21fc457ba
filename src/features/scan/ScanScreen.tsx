import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/ui/Screen";
import { TabTitleBar } from "@/components/ui/TopBar";

export function ScanScreen(): ReactNode {
	const { t } = useTranslation();
	return (
		<Screen>
			<TabTitleBar title={t("common.tabs.Scan")} />
		</Screen>
	);
}
