import Sheet from "lucide-react-native/icons/sheet";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "@/components/navigation/routes";
import { RowCard } from "@/components/ui/Card";
import { MenuRow } from "@/components/ui/MenuRow";
import { useDocumentStore } from "@/stores/documentHooks";

/** Opens the extracted data list once it has a row. It reads only metadata, so it does not slow the launch. */
export function ExtractedDataLink(): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const rowCount = useDocumentStore(({ documents }) => documents.filter((document) => document.extractionPath).length);
	if (rowCount === 0) return null;
	return (
		<RowCard>
			<MenuRow
				icon={Sheet}
				tone="success"
				label={t("extractedData.title")}
				value={String(rowCount)}
				hasChevron
				onPress={() => navigation.navigate("ExtractedData")}
			/>
		</RowCard>
	);
}
