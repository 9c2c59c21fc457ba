import Trash2 from "lucide-react-native/icons/trash-2";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { StoredImage } from "@/components/documents/StoredImage";
import { useAppNavigation } from "@/components/navigation/routes";
import { RoundButton } from "@/components/ui/RoundButton";
import { Touchable } from "@/components/ui/Touchable";
import { Typography } from "@/components/ui/Typography";
import { countPages } from "@/domain/scan/captures";
import { useLatestUnfinishedDraft } from "@/stores/draftHooks";
import { RADIUS, SPACING } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";
import { DiscardDraftSheet } from "./DiscardDraftSheet";

/** Offers to resume or discard the newest unsaved scan. Renders nothing when there is none. */
export function DraftBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	const navigation = useAppNavigation();
	const draft = useLatestUnfinishedDraft();
	const [isConfirming, setIsConfirming] = useState(false);
	if (!draft) return null;
	const pageCountLabel = t("common.pageCount", { count: countPages(draft.captures, draft.mode) });
	return (
		<View style={[styles.banner, style]}>
			<Touchable onPress={() => navigation.navigate("Review", { draftId: draft.id })} style={styles.resumeButton}>
				<StoredImage path={draft.captures[0].photoPath} contentFit="cover" style={styles.photo} />
				<View style={styles.text}>
					<Typography variant="caption" numberOfLines={2}>
						{draft.editedDocumentId
							? `${t("scan.unfinishedEdit")} · ${draft.title}`
							: `${t("scan.unfinishedScan")} · ${pageCountLabel}`}
					</Typography>
					<Typography variant="labelStrong" color="primary">
						{t("scan.resume")}
					</Typography>
				</View>
			</Touchable>
			<RoundButton variant="plain" icon={Trash2} label={t("common.discard")} onPress={() => setIsConfirming(true)} />
			{isConfirming && <DiscardDraftSheet draft={draft} onClose={() => setIsConfirming(false)} />}
		</View>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	banner: {
		flexDirection: "row",
		alignItems: "center",
		paddingRight: SPACING.xs,
		borderRadius: RADIUS.card,
		backgroundColor: colors.primaryContainer,
	},
	resumeButton: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.sm },
	photo: { width: 48, height: 48, borderRadius: RADIUS.small },
	text: { flex: 1 },
}));
