import Folder from "lucide-react-native/icons/folder";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AmountTag } from "@/components/extraction/AmountTag";
import { ThemedIcon } from "@/components/ui/ThemedIcon";
import { Typography } from "@/components/ui/Typography";
import type { DocumentRecord } from "@/domain/document";
import { SPACING } from "@/theme/metrics";
import { CATEGORY_TONES, useCategory } from "../categories";

/** A document's invoice total and category. */
export function RowTags({ document }: { document: DocumentRecord }): ReactNode {
	const category = useCategory(document.categoryId);
	if (!category && !document.extractionPath) return null;
	return (
		<View style={styles.tags}>
			{document.extractionPath && <AmountTag document={document} />}
			{category && (
				<View style={styles.category}>
					<ThemedIcon icon={Folder} size="small" color={CATEGORY_TONES[category.color]} />
					<Typography variant="caption" color="textSecondary" numberOfLines={1} style={styles.name}>
						{category.name}
					</Typography>
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	tags: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm, rowGap: 2 },
	category: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: SPACING.xs },
	name: { flexShrink: 1 },
});
