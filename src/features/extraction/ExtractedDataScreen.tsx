import CalendarOff from "lucide-react-native/icons/calendar-off";
import Contact from "lucide-react-native/icons/contact";
import IdCard from "lucide-react-native/icons/id-card";
import ListFilter from "lucide-react-native/icons/list-filter";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import ScanLine from "lucide-react-native/icons/scan-line";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { type StackScreenProps, useAppNavigation } from "@/components/navigation/routes";
import { ActionButton } from "@/components/ui/ActionButton";
import { Banner } from "@/components/ui/Banner";
import { RowCard } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { LoadingIndicator } from "@/components/ui/LoadingIndicator";
import { MenuRow } from "@/components/ui/MenuRow";
import { Screen } from "@/components/ui/Screen";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { TopBar } from "@/components/ui/TopBar";
import { Typography } from "@/components/ui/Typography";
import { type ExtractionType, extractionTypeSchema } from "@/domain/extraction/Extraction";
import { type ExtractionFilter, filterExtractions, UNDATED } from "@/domain/extraction/filterExtractions";
import type { ExtractionList } from "@/services/extraction/ExtractionCache";
import { useExtractionList } from "@/stores/extractionHooks";
import { SPACING } from "@/theme/metrics";
import { DataFilters } from "./components/DataFilters";
import { DataList } from "./components/DataList";

const TYPE_ICONS = { invoice: ReceiptText, idcard: IdCard, bizcard: Contact };

function EmptyTypeMessage({ type }: { type: ExtractionType }): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	return (
		<StatusMessage
			illustration={<IconBadge icon={TYPE_ICONS[type]} tone="primary" size="display" />}
			title={t(`extractedData.emptyTitles.${type}`)}
			description={t(`extractedData.emptyDescriptions.${type}`)}
		>
			<ActionButton
				icon={ScanLine}
				label={t("common.tabs.Scan")}
				onPress={() => navigation.popTo("Tabs", { screen: "Scan" })}
			/>
		</StatusMessage>
	);
}

function DataBrowser({
	extractions,
	unreadableCount,
	initialType,
}: ExtractionList & { initialType?: ExtractionType }): ReactNode {
	const { t } = useTranslation();
	const hasType = (type: ExtractionType): boolean => extractions.some((extraction) => extraction.type === type);
	const [filter, setFilter] = useState<ExtractionFilter>({
		type: initialType ?? extractionTypeSchema.options.find(hasType) ?? "invoice",
		month: null,
		status: null,
	});
	const matches = filterExtractions(extractions, filter);
	const hiddenUndatedCount = filter.month ? filterExtractions(extractions, { ...filter, month: UNDATED }).length : 0;
	return (
		<>
			<DataFilters extractions={extractions} filter={filter} onChange={setFilter} />
			{unreadableCount > 0 && (
				<View style={styles.notice}>
					<Banner tone="warning" message={t("extractedData.unreadable", { count: unreadableCount })} />
				</View>
			)}
			{hiddenUndatedCount > 0 && (
				<View style={styles.notice}>
					<RowCard>
						<MenuRow
							icon={CalendarOff}
							tone="warning"
							label={t("extractedData.undatedCount", { count: hiddenUndatedCount })}
							hasChevron
							onPress={() => setFilter({ ...filter, month: UNDATED })}
						/>
					</RowCard>
				</View>
			)}
			{matches.length > 0 && (
				<DataList key={JSON.stringify(filter)} extractions={matches} allExtractions={extractions} />
			)}
			{matches.length === 0 && hasType(filter.type) && (
				<StatusMessage
					illustration={<IconBadge icon={ListFilter} tone="primary" size="display" />}
					title={t("extractedData.noMatchTitle")}
					description={t("extractedData.noMatchDescription")}
				>
					<ActionButton
						variant="outlined"
						label={t("extractedData.clearFilters")}
						onPress={() => setFilter({ ...filter, month: null, status: null })}
					/>
				</StatusMessage>
			)}
			{!hasType(filter.type) && <EmptyTypeMessage type={filter.type} />}
		</>
	);
}

export function ExtractedDataScreen({ route }: StackScreenProps<"ExtractedData">): ReactNode {
	const { t } = useTranslation();
	const { data: extractionList } = useExtractionList();
	return (
		<Screen>
			<TopBar
				center={
					<Typography role="heading" variant="button" isCentered>
						{t("extractedData.title")}
					</Typography>
				}
			/>
			{extractionList ? <DataBrowser {...extractionList} initialType={route.params?.type} /> : <LoadingIndicator />}
		</Screen>
	);
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm } });
