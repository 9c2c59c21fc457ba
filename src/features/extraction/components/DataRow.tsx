import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppNavigation } from "@/components/navigation/routes";
import { MetadataTag } from "@/components/ui/MetadataTag";
import { ThemedIcon } from "@/components/ui/ThemedIcon";
import { Touchable } from "@/components/ui/Touchable";
import { Typography } from "@/components/ui/Typography";
import { createExtractionTitle } from "@/domain/extraction/createExtractionTitle";
import { type Extraction, getFieldValues, needsReview } from "@/domain/extraction/Extraction";
import { formatMoney } from "@/domain/extraction/fieldFormats";
import { listWarnings } from "@/domain/extraction/invoice/invoiceRegister";
import { useDocument } from "@/stores/documentHooks";
import { SPACING } from "@/theme/metrics";
import { Checkbox } from "./Checkbox";

type DataRowProps = { extraction: Extraction; isDuplicate: boolean; isSelected: boolean; onToggle: () => void };

export function DataRow({ extraction, isDuplicate, isSelected, onToggle }: DataRowProps): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const document = useDocument(extraction.documentId);
	const { type, fields, status } = extraction;
	const values = getFieldValues(fields);
	const title = values.name || createExtractionTitle(fields) || document?.title;
	const total = values.total ? formatMoney(Number(values.total), values.currency ?? "") : t("extractedData.noTotal");
	const [mainValue, detail] = {
		invoice: [total, values.date || t("extractedData.undated")],
		idcard: [values.idNumber, values.dateOfBirth],
		bizcard: [values.phone, values.company || values.email],
	}[type];
	const isUncertain = Object.values(fields).some(needsReview);

	return (
		<View style={styles.row}>
			<Checkbox label={t("extractedData.select", { title })} isChecked={isSelected} onPress={onToggle} />
			<Touchable
				onPress={() => navigation.navigate("Extraction", { documentIds: [extraction.documentId] })}
				pressedScale={0.985}
				style={styles.content}
			>
				<View style={styles.text}>
					<Typography variant="rowTitle" numberOfLines={2}>
						{title}
					</Typography>
					<View style={styles.values}>
						{mainValue ? <Typography variant="number">{mainValue}</Typography> : null}
						<Typography variant="caption" color="textSecondary" numberOfLines={1}>
							{detail}
						</Typography>
					</View>
					<View style={styles.tags}>
						{status === "auto" && (
							<MetadataTag
								tone={isUncertain ? "warning" : undefined}
								label={t(isUncertain ? "extraction.marks.uncertain" : "extractedData.statuses.auto")}
							/>
						)}
						{listWarnings(extraction, isDuplicate).map((warning) => (
							<MetadataTag key={warning} tone="warning" label={t(`extractedData.warnings.${warning}`)} />
						))}
					</View>
				</View>
				<ThemedIcon icon={ChevronRight} color="textSecondary" />
			</Touchable>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", paddingLeft: SPACING.xs },
	content: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		paddingVertical: SPACING.md,
		paddingRight: SPACING.md,
	},
	text: { flex: 1, gap: 2 },
	values: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACING.md },
	tags: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
});
