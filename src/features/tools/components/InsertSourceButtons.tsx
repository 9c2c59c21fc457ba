import Camera from "lucide-react-native/icons/camera";
import FileText from "lucide-react-native/icons/file-text";
import Images from "lucide-react-native/icons/images";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useShowError } from "@/components/errors/useShowError";
import { useAppNavigation } from "@/components/navigation/routes";
import { PhotoImportSheet } from "@/components/scan/PhotoImportSheet";
import { useCaptureSession } from "@/components/scan/useCaptureSession";
import { usePhotoImport } from "@/components/scan/usePhotoImport";
import { Card } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/IconBadge";
import { Touchable } from "@/components/ui/Touchable";
import { Typography } from "@/components/ui/Typography";
import { useServices } from "@/stores/ServicesContext";
import { SPACING } from "@/theme/metrics";

type InsertSourceButtonsProps = {
	onDraftCreated: (draftId: string) => void;
	onChoosePdf: () => void;
	draftTitle: string;
};

/** Offers the camera, photos and a PDF as the source of new pages. */
export function InsertSourceButtons({ draftTitle, onDraftCreated, onChoosePdf }: InsertSourceButtonsProps): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const { drafts } = useServices();
	const showError = useShowError();
	const session = useCaptureSession({ onDone: onDraftCreated });
	const photoImport = usePhotoImport(session);

	async function openCamera(): Promise<void> {
		const { id: draftId } = await drafts.createDraft({ mode: "document", title: draftTitle });
		// After a double tap, the camera is already open with the first draft.
		if (!navigation.isFocused()) return drafts.deleteDraft(draftId);
		onDraftCreated(draftId);
		navigation.navigate("Capture", { draftId });
	}

	function openPhotos(): void {
		session.startNewDraft("document");
		photoImport.pickPhotos();
	}

	const sources = [
		{ icon: Camera, label: t("organizeTools.insert.camera"), onPress: () => openCamera().catch(showError) },
		{ icon: Images, label: t("organizeTools.insert.photos"), onPress: openPhotos },
		{ icon: FileText, label: t("organizeTools.insert.pdf"), onPress: onChoosePdf },
	];
	return (
		<Card style={styles.card}>
			{sources.map(({ icon, label, onPress }) => (
				<Touchable key={label} onPress={onPress} pressedScale={0.92} style={styles.button}>
					<IconBadge icon={icon} tone="primary" size="large" />
					<Typography variant="captionStrong" isCentered>
						{label}
					</Typography>
				</Touchable>
			))}
			<PhotoImportSheet photoImport={photoImport} />
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { flexDirection: "row" },
	button: { flex: 1, alignItems: "center", gap: SPACING.xs },
});
