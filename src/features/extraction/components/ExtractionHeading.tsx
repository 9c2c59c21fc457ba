import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppNavigation } from "@/components/navigation/routes";
import { ScreenHeading } from "@/components/ui/ScreenHeading";
import { Touchable } from "@/components/ui/Touchable";
import type { Page } from "@/domain/document";
import { type Extraction, needsReview } from "@/domain/extraction/Extraction";
import { SPACING } from "@/theme/metrics";
import type { Batch } from "../hooks/useBatch";
import { PagePreview } from "./PagePreview";

type ExtractionHeadingProps = { extraction: Extraction; firstPage: Page; batch: Batch };

export function ExtractionHeading({ extraction, firstPage, batch }: ExtractionHeadingProps): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const type = t(`extraction.types.${extraction.type}`);
	const count = batch.documentIds.length;

	function getDescription(): string {
		if (extraction.status === "reviewed") return t("extraction.reviewed");
		const fields = Object.values(extraction.fields);
		if (fields.every((field) => field.value === "" || field === extraction.fields.currency))
			return t("extraction.nothingFound");
		const uncertainCount = fields.filter(needsReview).length;
		return uncertainCount > 0
			? t("extraction.uncertainCount", { count: uncertainCount })
			: t("extraction.noneUncertain");
	}

	return (
		<View style={styles.heading}>
			<ScreenHeading
				metadata={count > 1 ? t("extraction.position", { type, number: batch.index + 1, count }) : type}
				title={t("extraction.title")}
				description={getDescription()}
			/>
			<Touchable
				aria-label={t("extraction.openDocument")}
				onPress={() => navigation.push("Document", { documentId: extraction.documentId })}
			>
				<PagePreview page={firstPage} />
			</Touchable>
		</View>
	);
}

const styles = StyleSheet.create({
	heading: { flexDirection: "row", justifyContent: "space-between", alignItems: "flex-start", gap: SPACING.sm },
});
