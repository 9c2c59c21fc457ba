import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RowCard } from "@/components/ui/Card";
import { Typography } from "@/components/ui/Typography";
import { type Extraction, FIELD_NAMES, getFieldValues } from "@/domain/extraction/Extraction";
import { formatFieldValue } from "@/domain/extraction/fieldFormats";
import { SPACING } from "@/theme/metrics";
import { getValueVariant } from "./getValueVariant";

/** Shows the fields that have a value, read-only. */
export function FieldList({ extraction }: { extraction: Extraction }): ReactNode {
	const { t } = useTranslation();
	const values = getFieldValues(extraction.fields);
	return (
		<RowCard>
			{FIELD_NAMES[extraction.type].map(
				(name) =>
					values[name] && (
						<View key={name} accessible style={styles.row}>
							<Typography variant="caption" color="textSecondary">
								{t(`extraction.fields.${name}`)}
							</Typography>
							<Typography variant={getValueVariant(name)}>{formatFieldValue(name, values[name])}</Typography>
						</View>
					),
			)}
		</RowCard>
	);
}

const styles = StyleSheet.create({ row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md } });
