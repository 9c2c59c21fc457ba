import BookOpen from "lucide-react-native/icons/book-open";
import Camera from "lucide-react-native/icons/camera";
import CircleX from "lucide-react-native/icons/circle-x";
import Layers from "lucide-react-native/icons/layers";
import Proportions from "lucide-react-native/icons/proportions";
import Repeat from "lucide-react-native/icons/repeat";
import Trash2 from "lucide-react-native/icons/trash-2";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { RowCard } from "@/components/ui/Card";
import { MenuRow, ToggleRow } from "@/components/ui/MenuRow";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { useShowToast } from "@/components/ui/ToastProvider";
import { paperFormatSchema } from "@/domain/document";
import type { ScanDraft } from "@/domain/scan/ScanDraft";
import { getCaptureLabel } from "../captureList";
import { useDraftEditor } from "../hooks/useDraftEditor";

const CENTERED_GUTTER_POSITION = 0.5;

type CaptureMenuProps = {
	draft: ScanDraft;
	captureIndex: number;
	/** Called after an edit whose effect is visible only in the result. */
	onShowResult: () => void;
	onRetake: () => void;
	onDelete: () => void;
	onDiscard: () => void;
	onClose: () => void;
};

/** The less frequent actions for one capture. */
export function CaptureMenu({
	draft,
	captureIndex,
	onShowResult,
	onRetake,
	onDelete,
	onDiscard,
	onClose,
}: CaptureMenuProps): ReactNode {
	const { t } = useTranslation();
	const showToast = useShowToast();
	const { updateCapture, applyFilterToAll } = useDraftEditor(draft.id);
	const [isChoosingFormat, setIsChoosingFormat] = useState(false);
	const capture = draft.captures[captureIndex];
	const followsFrontSide = draft.mode === "card" && draft.captures[captureIndex - 1]?.isBackSide === false;

	if (isChoosingFormat) {
		return (
			<OptionSheet
				title={t("review.paperFormat")}
				options={paperFormatSchema.options.map((format) => ({
					value: format,
					label: t(`review.paperFormats.${format}`),
					description: t(`review.paperSizes.${format}`),
				}))}
				value={capture.paperFormat}
				onChange={(paperFormat) => {
					updateCapture(capture.id, { paperFormat });
					onShowResult();
				}}
				onClose={onClose}
			/>
		);
	}
	return (
		<ModalSheet title={getCaptureLabel(t, draft, captureIndex)} onClose={onClose}>
			<RowCard>
				<MenuRow icon={Camera} label={t("review.retake")} onPress={onRetake} />
				<MenuRow
					icon={Proportions}
					label={t("review.paperFormat")}
					description={t(`review.paperFormats.${capture.paperFormat}`)}
					hasChevron
					onPress={() => setIsChoosingFormat(true)}
				/>
				{draft.captures.length > 1 && (
					<MenuRow
						icon={Layers}
						label={t("review.applyFilterToAll", { filter: t(`review.filters.${capture.filter}`) })}
						onPress={() => {
							onClose();
							applyFilterToAll(capture.filter);
							showToast(t("review.filterApplied"));
						}}
					/>
				)}
				{draft.mode === "book" && (
					<ToggleRow
						icon={BookOpen}
						label={t("review.splitSpread")}
						isOn={capture.gutterPosition !== null}
						onChange={(isOn) => {
							updateCapture(capture.id, { gutterPosition: isOn ? CENTERED_GUTTER_POSITION : null });
							onShowResult();
						}}
					/>
				)}
				{followsFrontSide && (
					<ToggleRow
						icon={Repeat}
						label={t("review.backOfPreviousCard")}
						isOn={capture.isBackSide}
						onChange={(isBackSide) => updateCapture(capture.id, { isBackSide })}
					/>
				)}
			</RowCard>
			<RowCard>
				{draft.captures.length > 1 && (
					<MenuRow icon={Trash2} tone="error" label={t("review.deletePage")} onPress={onDelete} />
				)}
				<MenuRow
					icon={CircleX}
					tone="error"
					label={t(draft.editedDocumentId ? "scan.discardEdit" : "scan.discardScan")}
					onPress={onDiscard}
				/>
			</RowCard>
		</ModalSheet>
	);
}
