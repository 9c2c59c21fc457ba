import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/components/ui/Banner";
import { ThemedIcon } from "@/components/ui/ThemedIcon";
import { Typography } from "@/components/ui/Typography";
import type { FieldValues } from "@/domain/extraction/Extraction";
import { formatMoney } from "@/domain/extraction/fieldFormats";
import { checkArithmetic } from "@/domain/extraction/invoice/invoiceRegister";
import { SPACING } from "@/theme/metrics";

export function ArithmeticNotice({ values }: { values: FieldValues }): ReactNode {
	const { t } = useTranslation();
	const isBalanced = checkArithmetic(values);
	if (isBalanced === null) return null;
	if (!isBalanced) {
		const sum = formatMoney(Number(values.amount) + Number(values.vatAmount), values.currency ?? "");
		return <Banner tone="warning" message={t("extraction.unbalanced", { sum })} />;
	}
	return (
		<View style={styles.notice}>
			<ThemedIcon icon={Check} color="success" size="small" />
			<Typography variant="captionStrong" color="success" style={styles.text}>
				{t("extraction.balanced")}
			</Typography>
		</View>
	);
}

const styles = StyleSheet.create({
	notice: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, paddingHorizontal: SPACING.xs },
	text: { flex: 1 },
});
