import { LegendList } from "@legendapp/list/react-native";
import Share from "lucide-react-native/icons/share";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DocumentRow } from "@/components/documents/DocumentRow";
import { useAppNavigation } from "@/components/navigation/routes";
import { Card } from "@/components/ui/Card";
import { RoundButton } from "@/components/ui/RoundButton";
import type { DocumentRecord } from "@/domain/document";
import { SPACING } from "@/theme/metrics";

type ResultListProps = {
	documents: readonly DocumentRecord[];
	header: ReactElement;
	onShare: (documentId: string) => void;
};

/** Lists several new documents, each of which can be opened or shared. */
export function ResultList({ documents, header, onShare }: ResultListProps): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	return (
		<LegendList
			recycleItems
			data={documents}
			extraData={t}
			keyExtractor={(document) => document.id}
			ListHeaderComponent={<View style={styles.header}>{header}</View>}
			renderItem={({ item: document }) => (
				<Card style={styles.row}>
					<DocumentRow
						document={document}
						onPress={() => navigation.navigate("Document", { documentId: document.id })}
						accessory={
							<RoundButton
								variant="plain"
								icon={Share}
								label={t("tools.result.shareDocument", { title: document.title })}
								onPress={() => onShare(document.id)}
							/>
						}
					/>
				</Card>
			)}
			style={styles.list}
		/>
	);
}

const styles = StyleSheet.create({
	list: { flex: 1 },
	header: { paddingHorizontal: SPACING.lg },
	row: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm, padding: 0 },
});
