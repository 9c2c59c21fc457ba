import { parseISO } from "date-fns/parseISO";
import Calendar from "lucide-react-native/icons/calendar";
import ListFilter from "lucide-react-native/icons/list-filter";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { FilterChip } from "@/components/ui/FilterChip";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { type Extraction, extractionTypeSchema } from "@/domain/extraction/Extraction";
import { type ExtractionFilter, listIssueMonths, UNDATED } from "@/domain/extraction/filterExtractions";
import { formatDate } from "@/i18n/formatters";
import { useUiLanguage } from "@/i18n/useUiLanguage";
import { SPACING } from "@/theme/metrics";

const STATUSES = [null, "auto", "reviewed"] as const;

type DataFiltersProps = {
	extractions: readonly Extraction[];
	filter: ExtractionFilter;
	onChange: (filter: ExtractionFilter) => void;
};

export function DataFilters({ extractions, filter, onChange }: DataFiltersProps): ReactNode {
	const { t } = useTranslation();
	const language = useUiLanguage();
	const [openSheet, setOpenSheet] = useState<"month" | "status" | null>(null);

	function getMonthLabel(month: string | null): string {
		if (month === null) return t("extractedData.allMonths");
		return month === UNDATED ? t("extractedData.undated") : formatDate(parseISO(month), "monthYear", language);
	}

	function getStatusLabel(status: ExtractionFilter["status"]): string {
		return t(status === null ? "extractedData.anyStatus" : `extractedData.statuses.${status}`);
	}

	return (
		<View style={styles.filters}>
			<View style={styles.types}>
				<SegmentedControl
					options={extractionTypeSchema.options.map((value) => ({ value, label: t(`extractedData.types.${value}`) }))}
					value={filter.type}
					onChange={(type) => onChange({ type, month: null, status: null })}
				/>
			</View>
			{extractions.some(({ type }) => type === filter.type) && (
				<ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
					{filter.type === "invoice" && (
						<FilterChip
							icon={Calendar}
							iconColor={filter.month === null ? undefined : "primary"}
							label={getMonthLabel(filter.month)}
							onPress={() => setOpenSheet("month")}
						/>
					)}
					<FilterChip
						icon={ListFilter}
						iconColor={filter.status === null ? undefined : "primary"}
						label={getStatusLabel(filter.status)}
						onPress={() => setOpenSheet("status")}
					/>
				</ScrollView>
			)}
			{openSheet === "month" && (
				<OptionSheet
					title={t("extractedData.month")}
					options={[null, ...listIssueMonths(extractions)].map((value) => ({ value, label: getMonthLabel(value) }))}
					value={filter.month}
					onChange={(month) => onChange({ ...filter, month })}
					onClose={() => setOpenSheet(null)}
				/>
			)}
			{openSheet === "status" && (
				<OptionSheet
					title={t("extractedData.statusColumn")}
					options={STATUSES.map((value) => ({ value, label: getStatusLabel(value) }))}
					value={filter.status}
					onChange={(status) => onChange({ ...filter, status })}
					onClose={() => setOpenSheet(null)}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	filters: { gap: SPACING.xs, paddingBottom: SPACING.xs },
	types: { paddingHorizontal: SPACING.lg },
	chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
