import BookOpen from "lucide-react-native/icons/book-open";
import Camera from "lucide-react-native/icons/camera";
import Crop from "lucide-react-native/icons/crop";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Eye from "lucide-react-native/icons/eye";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Maximize from "lucide-react-native/icons/maximize";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import ScanLine from "lucide-react-native/icons/scan-line";
import Trash2 from "lucide-react-native/icons/trash-2";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PageStepper } from "@/components/documents/PageStepper";
import { useAppNavigation } from "@/components/navigation/routes";
import { DiscardDraftSheet } from "@/components/scan/DiscardDraftSheet";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { RoundButton } from "@/components/ui/RoundButton";
import { Toolbar, ToolbarButton } from "@/components/ui/Toolbar";
import { TopBar } from "@/components/ui/TopBar";
import { useLayoutSize } from "@/components/ui/useLayoutSize";
import type { Capture } from "@/domain/document";
import { FULL_FRAME_CORNERS, type Size } from "@/domain/geometry";
import { rotateCapture } from "@/domain/scan/captures";
import type { ScanDraft } from "@/domain/scan/ScanDraft";
import { clampNumber } from "@/lib/math";
import { SPACING } from "@/theme/metrics";
import { getCaptureLabel } from "../captureList";
import { isFullFrame } from "../cropGeometry";
import { useDraftEditor } from "../hooks/useDraftEditor";
import { CaptureMenu } from "./CaptureMenu";
import { CaptureNotice } from "./CaptureNotice";
import { CropEditor } from "./CropEditor";
import { FilterSelector } from "./FilterSelector";
import { ResultPreview } from "./ResultPreview";
import { SwipeStage } from "./SwipeStage";

/** In a smaller editor the filter thumbnails shrink. In a narrower one Delete is only in the menu. */
const MIN_REGULAR_SIZE: Size = { width: 360, height: 520 };

type CaptureEditorProps = {
	draft: ScanDraft;
	captureIndex: number;
	onSelect: (captureIndex: number) => void;
	onAdd: () => void;
	onOpenGrid: () => void;
};

/** Edits one capture. It shows either the photo with crop handles or the result. */
export function CaptureEditor({ draft, captureIndex, onSelect, onAdd, onOpenGrid }: CaptureEditorProps): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const { updateCapture, deleteCapture } = useDraftEditor(draft.id);
	const [size, handleLayout] = useLayoutSize();
	const [isCropping, setIsCropping] = useState(true);
	const [sheet, setSheet] = useState<"menu" | "delete" | "discard" | null>(null);
	const { mode, captures } = draft;
	const capture = captures[captureIndex];
	const { detectedCorners } = capture;
	const isSpread = mode === "book" && capture.gutterPosition !== null;
	const isNarrow = size !== null && size.width < MIN_REGULAR_SIZE.width;
	const isShort = size !== null && size.height < MIN_REGULAR_SIZE.height;
	const resultButton = isSpread
		? { icon: BookOpen, label: t("review.split") }
		: { icon: Eye, label: t("review.preview") };
	const viewButton = isCropping ? resultButton : { icon: Crop, label: t("review.crop") };

	const editCapture = (changes: Partial<Capture>): void => updateCapture(capture.id, changes);
	const stepCapture = (step: number): void => onSelect(clampNumber(captureIndex + step, 0, captures.length - 1));
	const requestDeletion = (): void => setSheet(captures.length > 1 ? "delete" : "discard");
	const closeSheet = (): void => setSheet(null);

	function retakePhoto(): void {
		closeSheet();
		navigation.navigate("Capture", { draftId: draft.id, replacedCaptureId: capture.id });
	}

	return (
		<>
			<TopBar
				center={
					<PageStepper
						pages={captures}
						pageIndex={captureIndex}
						onPageIndexChange={onSelect}
						label={mode === "book" || mode === "card" ? getCaptureLabel(t, draft, captureIndex) : undefined}
					/>
				}
			>
				<RoundButton icon={LayoutGrid} label={t("review.allPages")} onPress={onOpenGrid} />
			</TopBar>
			<View onLayout={handleLayout} style={styles.editor}>
				<CaptureNotice capture={capture} isCropping={isCropping} onRetake={retakePhoto} />
				<SwipeStage onSwipe={stepCapture}>
					{(bounds) =>
						isCropping ? (
							<CropEditor
								key={capture.id}
								capture={capture}
								mode={mode}
								bounds={bounds}
								onChange={(corners) => editCapture({ corners })}
							/>
						) : (
							<ResultPreview
								key={capture.id}
								capture={capture}
								mode={mode}
								bounds={bounds}
								onGutterChange={(gutterPosition) => editCapture({ gutterPosition })}
							/>
						)
					}
				</SwipeStage>
				<FilterSelector
					capture={capture}
					mode={mode}
					isCompact={isNarrow || isShort}
					onChange={(filter) => {
						editCapture({ filter });
						setIsCropping(false);
					}}
				/>
				<Toolbar>
					<ToolbarButton {...viewButton} onPress={() => setIsCropping(!isCropping)} />
					{detectedCorners && isFullFrame(capture.corners) ? (
						<ToolbarButton
							icon={ScanLine}
							label={t("review.autoCrop")}
							onPress={() => editCapture({ corners: detectedCorners })}
						/>
					) : (
						<ToolbarButton
							icon={Maximize}
							label={t("review.fullPage")}
							isDisabled={isFullFrame(capture.corners)}
							onPress={() => editCapture({ corners: FULL_FRAME_CORNERS })}
						/>
					)}
					<ToolbarButton
						icon={RotateCw}
						label={t("review.rotate")}
						onPress={() => editCapture(rotateCapture(capture))}
					/>
					<ToolbarButton icon={Camera} label={t("common.add")} onPress={onAdd} />
					{!isNarrow && <ToolbarButton icon={Trash2} label={t("common.delete")} onPress={requestDeletion} />}
					<ToolbarButton icon={Ellipsis} label={t("review.more")} onPress={() => setSheet("menu")} />
				</Toolbar>
			</View>
			{sheet === "menu" && (
				<CaptureMenu
					draft={draft}
					captureIndex={captureIndex}
					onShowResult={() => setIsCropping(false)}
					onRetake={retakePhoto}
					onDelete={requestDeletion}
					onDiscard={() => setSheet("discard")}
					onClose={closeSheet}
				/>
			)}
			{sheet === "delete" && (
				<ConfirmSheet
					isDestructive
					title={t("review.deletePageTitle", { count: isSpread ? 2 : 1 })}
					description={t("review.deletePageDescription")}
					confirmLabel={t("common.delete")}
					onConfirm={() => deleteCapture(capture.id)}
					onClose={closeSheet}
				/>
			)}
			{sheet === "discard" && <DiscardDraftSheet draft={draft} onDiscarded={navigation.goBack} onClose={closeSheet} />}
		</>
	);
}

const styles = StyleSheet.create({ editor: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg } });
