import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { MetadataTag } from "@/components/ui/MetadataTag";
import { Typography } from "@/components/ui/Typography";
import type { DocumentRecord } from "@/domain/document";
import { formatDate, formatFileSize } from "@/i18n/formatters";
import { useUiLanguage } from "@/i18n/useUiLanguage";
import { SPACING } from "@/theme/metrics";

export function DocumentSummary({ document, action }: { document: DocumentRecord; action: ReactNode }): ReactNode {
	const { t } = useTranslation();
	const language = useUiLanguage();
	return (
		<View style={styles.summary}>
			<View style={styles.headingRow}>
				<View style={styles.heading}>
					<Typography variant="metadata" color="textSecondary" numberOfLines={1}>
						{[
							t(`common.scanModes.${document.scanMode}`),
							formatDate(new Date(document.updatedAt), "date", language),
						].join(" · ")}
					</Typography>
					<Typography variant="title" numberOfLines={2} maxFontSizeMultiplier={1}>
						{document.title}
					</Typography>
				</View>
				{action}
			</View>
			<ScrollView
				horizontal
				alwaysBounceHorizontal={false}
				showsHorizontalScrollIndicator={false}
				style={styles.tagScroller}
				contentContainerStyle={styles.tags}
			>
				<MetadataTag label={t("common.pageCount", { count: document.pageCount })} />
				<MetadataTag label={formatFileSize(document.sizeBytes, language)} />
				{document.searchable && <MetadataTag label={t("document.searchable")} />}
				{document.passwordProtected && <MetadataTag tone="warning" label={t("document.passwordProtected")} />}
			</ScrollView>
		</View>
	);
}

const styles = StyleSheet.create({
	summary: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
	headingRow: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
	heading: { flex: 1, gap: SPACING.xs },
	tagScroller: { marginHorizontal: -SPACING.xl },
	tags: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xs },
});
