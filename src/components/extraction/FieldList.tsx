import Copy from "lucide-react-native/icons/copy";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useCopyText } from "@/components/documents/useCopyText";
import { RowCard } from "@/components/ui/Card";
import { MetadataTag } from "@/components/ui/MetadataTag";
import { ThemedIcon } from "@/components/ui/ThemedIcon";
import { Touchable } from "@/components/ui/Touchable";
import { Typography } from "@/components/ui/Typography";
import { type Extraction, FIELD_NAMES, type Field, type FieldName, needsReview } from "@/domain/extraction/Extraction";
import { formatFieldValue } from "@/domain/extraction/fieldFormats";
import { SPACING } from "@/theme/metrics";
import { getValueVariant } from "./getValueVariant";

function CopyableField({ name, field }: { name: FieldName; field: Field }): ReactNode {
	const { t } = useTranslation();
	const copyText = useCopyText();
	return (
		<Touchable
			accessibilityHint={t("document.copyText")}
			onPress={() => copyText(field.value)}
			pressedScale={0.985}
			style={styles.row}
		>
			<View style={styles.text}>
				<Typography variant="caption" color="textSecondary">
					{t(`extraction.fields.${name}`)}
				</Typography>
				<Typography variant={getValueVariant(name)}>{formatFieldValue(name, field.value)}</Typography>
				{needsReview(field) && <MetadataTag tone="warning" label={t("extraction.marks.uncertain")} />}
			</View>
			<ThemedIcon icon={Copy} color="textSecondary" />
		</Touchable>
	);
}

/** Shows the fields that have a value. Pressing one copies it. */
export function FieldList({ extraction }: { extraction: Extraction }): ReactNode {
	return (
		<RowCard>
			{FIELD_NAMES[extraction.type].map((name) => {
				const field = extraction.fields[name];
				return field?.value ? <CopyableField key={name} name={name} field={field} /> : null;
			})}
		</RowCard>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.md,
	},
	text: { flex: 1, alignItems: "flex-start", gap: 2 },
});
