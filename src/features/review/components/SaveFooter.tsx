import Pencil from "lucide-react-native/icons/pencil";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useShowError } from "@/components/errors/useShowError";
import { JobSheet } from "@/components/jobs/JobSheet";
import { useJob } from "@/components/jobs/useJob";
import { useAppNavigation } from "@/components/navigation/routes";
import { ActionButton } from "@/components/ui/ActionButton";
import { ScreenFooter } from "@/components/ui/Screen";
import { TextPromptSheet } from "@/components/ui/TextPromptSheet";
import { ThemedIcon } from "@/components/ui/ThemedIcon";
import { Touchable } from "@/components/ui/Touchable";
import { Typography } from "@/components/ui/Typography";
import { MAX_TITLE_LENGTH } from "@/domain/limits";
import { countPages } from "@/domain/scan/captures";
import type { ScanDraft } from "@/domain/scan/ScanDraft";
import { saveScan } from "@/services/scan/saveScan";
import { useServices } from "@/stores/ServicesContext";
import { useIsInVault } from "@/stores/vaultHooks";
import { RADIUS, SPACING } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";
import { openSavedScan } from "../openSavedScan";

/** The document's title and the Save button, with the sheets that they open. */
export function SaveFooter({ draft }: { draft: ScanDraft }): ReactNode {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	const services = useServices();
	const navigation = useAppNavigation();
	const isInVault = useIsInVault();
	const showError = useShowError();
	const job = useJob(`saveScan:${draft.id}`);
	const [isRenaming, setIsRenaming] = useState(false);
	const pageCount = countPages(draft.captures, draft.mode);

	function saveDraft(): void {
		job.startJob({
			documentIds: draft.editedDocumentId ? [draft.editedDocumentId] : [],
			runTask: (context) => saveScan(services, draft.id, context),
			onSuccess: (documents) => {
				services.platform.haptics.playEffect("success");
				if (!isInVault) openSavedScan(navigation, draft, documents);
				else if (documents.length > 1) navigation.popToTop();
				else navigation.popTo("Document", { documentId: documents[0].id });
			},
		});
	}

	function renameDraft(title: string): void {
		services.drafts
			.updateDraft(draft.id, () => ({ title, isTitleCustom: true }))
			.then(() => setIsRenaming(false), showError);
	}

	return (
		<ScreenFooter>
			<View style={styles.row}>
				<Touchable
					aria-label={`${t("common.rename")}: ${draft.title}`}
					onPress={() => setIsRenaming(true)}
					style={styles.titleButton}
				>
					<Typography variant="captionStrong" numberOfLines={2} style={styles.title}>
						{draft.title}
					</Typography>
					<ThemedIcon icon={Pencil} size="small" color="textSecondary" />
				</Touchable>
				<View style={styles.saveButton}>
					<ActionButton
						label={t(draft.mode === "card" ? "review.saveCards" : "review.savePages", { count: pageCount })}
						onPress={saveDraft}
					/>
				</View>
			</View>
			<JobSheet job={job} title={t("review.saving")} unit="page" />
			{isRenaming && (
				<TextPromptSheet
					title={t("common.rename")}
					label={t("common.title")}
					initialValue={draft.title}
					maxLength={MAX_TITLE_LENGTH}
					onSubmit={renameDraft}
					onClose={() => setIsRenaming(false)}
				/>
			)}
		</ScreenFooter>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	row: { flexDirection: "row", gap: SPACING.sm },
	titleButton: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.xs,
		paddingHorizontal: SPACING.sm,
		borderRadius: RADIUS.control,
		borderWidth: 1,
		borderColor: colors.outline,
	},
	title: { flex: 1, minWidth: 0 },
	saveButton: { minWidth: "52%", maxWidth: "75%" },
}));
