import Crop from "lucide-react-native/icons/crop";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DocumentRow } from "@/components/documents/DocumentRow";
import { StoredImage } from "@/components/documents/StoredImage";
import { useAppNavigation } from "@/components/navigation/routes";
import { DiscardDraftSheet } from "@/components/scan/DiscardDraftSheet";
import { RowCard } from "@/components/ui/Card";
import { MenuRow } from "@/components/ui/MenuRow";
import { RoundButton } from "@/components/ui/RoundButton";
import { Typography } from "@/components/ui/Typography";
import type { DocumentRecord } from "@/domain/document";
import { countPages } from "@/domain/scan/captures";
import type { ScanDraft } from "@/domain/scan/ScanDraft";
import { RADIUS, SPACING } from "@/theme/metrics";

export function InsertedDocumentCard({
	document,
	onChange,
	onRemove,
}: {
	document: DocumentRecord;
	onChange: () => void;
	onRemove: () => void;
}): ReactNode {
	const { t } = useTranslation();
	return (
		<RowCard>
			<DocumentRow
				document={document}
				onPress={onChange}
				accessory={<RoundButton variant="plain" icon={X} label={t("organizeTools.insert.remove")} onPress={onRemove} />}
			/>
		</RowCard>
	);
}

/** draft has at least one capture. */
export function InsertedDraftCard({ draft }: { draft: ScanDraft }): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const [isDiscarding, setIsDiscarding] = useState(false);
	return (
		<>
			<RowCard>
				<View style={styles.summary}>
					<StoredImage path={draft.captures[0].photoPath} contentFit="cover" style={styles.photo} />
					<Typography variant="rowTitle" style={styles.count}>
						{t("common.pageCount", { count: countPages(draft.captures, draft.mode) })}
					</Typography>
					<RoundButton
						variant="plain"
						icon={X}
						label={t("organizeTools.insert.remove")}
						onPress={() => setIsDiscarding(true)}
					/>
				</View>
				<MenuRow
					hasChevron
					icon={Crop}
					label={t("organizeTools.insert.adjust")}
					onPress={() => navigation.navigate("Review", { draftId: draft.id, keepsDraft: true })}
				/>
			</RowCard>
			{isDiscarding && <DiscardDraftSheet draft={draft} onClose={() => setIsDiscarding(false)} />}
		</>
	);
}

const styles = StyleSheet.create({
	summary: { flexDirection: "row", alignItems: "center" },
	photo: { width: 68, height: 80, margin: SPACING.md, borderRadius: RADIUS.small },
	count: { flex: 1 },
});
