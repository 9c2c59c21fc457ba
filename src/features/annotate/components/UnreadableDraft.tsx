import KeyRound from "lucide-react-native/icons/key-round";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PasswordForm } from "@/components/documents/PasswordForm";
import { getErrorMessage } from "@/components/errors/getErrorMessage";
import { useShowError } from "@/components/errors/useShowError";
import { ActionButton } from "@/components/ui/ActionButton";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { IconBadge } from "@/components/ui/IconBadge";
import { ScreenContent } from "@/components/ui/Screen";
import { Typography } from "@/components/ui/Typography";
import { hasErrorCode } from "@/domain/AppError";
import { deleteAnnotationDraft, readAnnotationDraft } from "@/services/annotation/annotationDrafts";
import { unlockDocument } from "@/services/pdf/unlockDocument";
import { useServices } from "@/stores/ServicesContext";
import { SPACING } from "@/theme/metrics";

type UnreadableDraftProps = { documentId: string; error: unknown; onRetry: () => void };

/** Stands in for the editor, whose first change would replace the draft, until the draft opens or is discarded. */
export function UnreadableDraft({ documentId, error, onRetry }: UnreadableDraftProps): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const showError = useShowError();
	const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
	const isLocked = hasErrorCode(error, "annotationDraftLocked");

	async function unlockDraft(password: string): Promise<void> {
		await unlockDocument(services, documentId, password);
		await readAnnotationDraft(services, documentId);
		onRetry();
	}

	return (
		<ScreenContent>
			<View style={styles.heading}>
				<IconBadge icon={isLocked ? KeyRound : TriangleAlert} tone={isLocked ? "primary" : "error"} size="display" />
				<Typography variant="title" isCentered>
					{t("annotate.draft.unreadableTitle")}
				</Typography>
				<Typography color="textSecondary" isCentered>
					{isLocked ? t("annotate.draft.lockedDescription") : getErrorMessage(t, error)}
				</Typography>
			</View>
			{isLocked ? (
				<PasswordForm onSubmit={unlockDraft} />
			) : (
				<ActionButton label={t("common.retry")} onPress={onRetry} />
			)}
			<ActionButton variant="text" label={t("annotate.draft.startOver")} onPress={() => setIsConfirmingDiscard(true)} />
			{isConfirmingDiscard && (
				<ConfirmSheet
					isDestructive
					title={t("annotate.draft.discardTitle")}
					description={t("annotate.draft.discardDescription")}
					confirmLabel={t("common.discard")}
					onConfirm={() => deleteAnnotationDraft(services, documentId).then(onRetry, showError)}
					onClose={() => setIsConfirmingDiscard(false)}
				/>
			)}
		</ScreenContent>
	);
}

const styles = StyleSheet.create({ heading: { alignItems: "center", gap: SPACING.md, padding: SPACING.lg } });
