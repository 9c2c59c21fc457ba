import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { HighlightedText } from "@/components/documents/HighlightedText";
import { useAppNavigation } from "@/components/navigation/routes";
import { Card } from "@/components/ui/Card";
import { MetadataTag } from "@/components/ui/MetadataTag";
import { ThemedIcon } from "@/components/ui/ThemedIcon";
import { Touchable } from "@/components/ui/Touchable";
import type { Page } from "@/domain/document";
import type { Answer } from "@/domain/retrieval/PassageIndex";
import { getRangeRects } from "@/domain/search/pageText";
import type { DocumentPassage } from "@/services/search/indexPassages";

export function AnswerCard({ passage, ranges, page }: Answer<DocumentPassage> & { page: Page }): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();

	function openPage(): void {
		const highlightRects = getRangeRects(passage.pageText, passage);
		navigation.navigate("Document", { documentId: page.documentId, pageIndex: page.index, highlightRects });
	}

	return (
		<Touchable accessibilityHint={t("qa.openPage")} onPress={openPage}>
			<Card>
				<View style={styles.header}>
					<MetadataTag tone="primary" label={t("common.pageNumber", { pageNumber: page.index + 1 })} />
					<ThemedIcon icon={ChevronRight} color="textSecondary" />
				</View>
				<HighlightedText text={passage.text} ranges={ranges} />
			</Card>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	header: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
