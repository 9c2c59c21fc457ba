import ListChecks from "lucide-react-native/icons/list-checks";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RoundButton } from "@/components/ui/RoundButton";
import { TopBar } from "@/components/ui/TopBar";
import { Typography } from "@/components/ui/Typography";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import type { DocumentRecord } from "@/domain/document";
import type { Selection } from "../useSelection";

type SelectionHeaderProps = { selection: Selection; listedDocuments: readonly DocumentRecord[] };

export function SelectionHeader({ selection, listedDocuments }: SelectionHeaderProps): ReactNode {
	const { t } = useTranslation();
	const areAllSelected = listedDocuments.length > 0 && listedDocuments.every(({ id }) => selection.ids.has(id));
	const countLabel = t("library.selection.count", { count: selection.documents.length });
	useAnnouncement(countLabel);
	return (
		<TopBar
			navigationAction="close"
			onNavigate={selection.endSelection}
			center={
				<Typography variant="button" numberOfLines={1}>
					{countLabel}
				</Typography>
			}
		>
			<RoundButton
				icon={ListChecks}
				variant={areAllSelected ? "filled" : "outlined"}
				label={t(areAllSelected ? "library.selection.deselectAll" : "library.selection.selectAll")}
				isDisabled={listedDocuments.length === 0}
				onPress={() => selection.selectDocuments(areAllSelected ? [] : listedDocuments)}
			/>
		</TopBar>
	);
}
