import ListChecks from "lucide-react-native/icons/list-checks";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppNavigation } from "@/components/navigation/routes";
import { RowCard } from "@/components/ui/Card";
import { MenuRow } from "@/components/ui/MenuRow";
import { Typography } from "@/components/ui/Typography";
import type { Extraction } from "@/domain/extraction/Extraction";
import { formatMoney } from "@/domain/extraction/fieldFormats";
import { findDuplicateIds, sumInvoiceTotals } from "@/domain/extraction/invoice/invoiceRegister";
import { SPACING } from "@/theme/metrics";

function InvoiceSums({ invoices }: { invoices: readonly Extraction[] }): ReactNode {
	const { t } = useTranslation();
	const sums = sumInvoiceTotals(invoices);
	const duplicateCount = findDuplicateIds(invoices).size;
	const noTotalCount = invoices.filter(({ fields }) => !fields.total?.value).length;
	const remarks = [
		duplicateCount > 0 && t("extractedData.duplicateCount", { count: duplicateCount }),
		noTotalCount > 0 && t("extractedData.noTotalCount", { count: noTotalCount }),
	].filter(Boolean);
	return (
		<View style={styles.sums}>
			<Typography variant="metadata" color="textSecondary">
				{t("extractedData.sumLabel", { count: invoices.length - duplicateCount })}
			</Typography>
			{(sums.length > 0 ? sums : [{ currency: "", sum: 0 }]).map(({ currency, sum }) => (
				<Typography key={currency} variant="title">
					{formatMoney(sum, currency)}
				</Typography>
			))}
			{remarks.length > 0 && (
				<Typography variant="caption" color="warning">
					{remarks.join(" ")}
				</Typography>
			)}
		</View>
	);
}

type DataSummaryProps = { extractions: readonly Extraction[]; selection: readonly Extraction[] };

/** The sums of the selected invoices, and a link that steps through the rows that are not reviewed. */
export function DataSummary({ extractions, selection }: DataSummaryProps): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const hasSums = extractions[0].type === "invoice";
	const documentIds = extractions.filter(({ status }) => status === "auto").map(({ documentId }) => documentId);
	if (!hasSums && documentIds.length === 0) return null;
	return (
		<RowCard>
			{hasSums && <InvoiceSums invoices={selection} />}
			{documentIds.length > 0 && (
				<MenuRow
					icon={ListChecks}
					tone="primary"
					label={t("extractedData.unreviewedCount", { count: documentIds.length })}
					hasChevron
					onPress={() => navigation.navigate("Extraction", { documentIds })}
				/>
			)}
		</RowCard>
	);
}

const styles = StyleSheet.create({ sums: { gap: 2, padding: SPACING.lg } });
