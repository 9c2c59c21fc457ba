import { LegendList } from "@legendapp/list/react-native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { CardSlice } from "@/components/ui/CardSlice";
import { ScreenFooter } from "@/components/ui/Screen";
import { Typography } from "@/components/ui/Typography";
import type { Extraction } from "@/domain/extraction/Extraction";
import { findDuplicateIds } from "@/domain/extraction/invoice/invoiceRegister";
import { toggleItem } from "@/lib/toggleItem";
import { SPACING } from "@/theme/metrics";
import { useSpreadsheetExport } from "../hooks/useSpreadsheetExport";
import { Checkbox } from "./Checkbox";
import { DataRow } from "./DataRow";
import { DataSummary } from "./DataSummary";
import { ExportConfirmSheet } from "./ExportConfirmSheet";

const ESTIMATED_ROW_HEIGHT = 90;

/** allExtractions includes those that the filter hides, of which a listed one can be a duplicate. */
type DataListProps = { extractions: Extraction[]; allExtractions: readonly Extraction[] };

/** Lists extractions of one type, all selected at first, and exports the selection. */
export function DataList({ extractions, allExtractions }: DataListProps): ReactNode {
	const { t } = useTranslation();
	const spreadsheetExport = useSpreadsheetExport();
	const [excludedIds, setExcludedIds] = useState<ReadonlySet<string>>(new Set());
	const selection = extractions.filter(({ id }) => !excludedIds.has(id));
	const isAllSelected = selection.length === extractions.length;
	const isExportDisabled = selection.length === 0 || spreadsheetExport.isExporting;
	const duplicateIds = findDuplicateIds(allExtractions);

	function toggleSelection(id: string): void {
		setExcludedIds(toggleItem(excludedIds, id));
	}

	return (
		<>
			<LegendList
				recycleItems
				data={extractions}
				extraData={[excludedIds, duplicateIds]}
				keyExtractor={(extraction) => extraction.id}
				estimatedItemSize={ESTIMATED_ROW_HEIGHT}
				ListHeaderComponent={
					<View style={styles.header}>
						<DataSummary extractions={extractions} selection={selection} />
						<View style={styles.selectAll}>
							<Checkbox
								label={t("extractedData.selectAll")}
								isChecked={isAllSelected}
								onPress={() => setExcludedIds(new Set(isAllSelected ? extractions.map(({ id }) => id) : []))}
							/>
							<Typography variant="metadata" color="textSecondary">
								{t("extractedData.selectedCount", { selectedCount: selection.length, count: extractions.length })}
							</Typography>
						</View>
					</View>
				}
				renderItem={({ item, index }) => (
					<CardSlice isFirst={index === 0} isLast={index === extractions.length - 1}>
						<DataRow
							extraction={item}
							isDuplicate={duplicateIds.has(item.id)}
							isSelected={!excludedIds.has(item.id)}
							onToggle={() => toggleSelection(item.id)}
						/>
					</CardSlice>
				)}
				style={styles.list}
			/>
			<ScreenFooter>
				<ButtonRow>
					<ActionButton
						variant="outlined"
						label={t("extractedData.exportExcel")}
						isDisabled={isExportDisabled}
						onPress={() => spreadsheetExport.requestExport({ extractions: selection, format: "xlsx" })}
					/>
					<ActionButton
						label={t("extractedData.exportCsv")}
						isDisabled={isExportDisabled}
						onPress={() => spreadsheetExport.requestExport({ extractions: selection, format: "csv" })}
					/>
				</ButtonRow>
			</ScreenFooter>
			<ExportConfirmSheet spreadsheetExport={spreadsheetExport} />
		</>
	);
}

const styles = StyleSheet.create({
	list: { flex: 1 },
	header: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
	selectAll: { flexDirection: "row", alignItems: "center", paddingLeft: SPACING.xs + 1 },
});
