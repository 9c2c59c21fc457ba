import { useIsFocused } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MetadataTag } from "@/components/ui/MetadataTag";
import { RoundButton } from "@/components/ui/RoundButton";
import { type SortableCell, SortableGrid } from "@/components/ui/SortableGrid";
import { TopBar } from "@/components/ui/TopBar";
import { Touchable } from "@/components/ui/Touchable";
import { Typography } from "@/components/ui/Typography";
import { useBackButton } from "@/components/ui/useBackButton";
import type { Capture } from "@/domain/document";
import type { ScanDraft } from "@/domain/scan/ScanDraft";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";
import { getCaptureLabel } from "../captureList";
import { useDraftEditor } from "../hooks/useDraftEditor";
import { CaptureThumbnail } from "./CaptureThumbnail";

const THUMBNAIL_HEIGHT_RATIO = 1.15;

type CaptureGridProps = {
	draft: ScanDraft;
	onSelect: (captureIndex: number) => void;
	onAdd: () => void;
	onClose: () => void;
};

/** Shows every capture of draft for reordering and selection. */
export function CaptureGrid({ draft, onSelect, onAdd, onClose }: CaptureGridProps): ReactNode {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	const { moveCapture } = useDraftEditor(draft.id);
	useBackButton(useIsFocused(), onClose);

	function renderCell({ item: capture, index, earlierButton, laterButton }: SortableCell<Capture>): ReactNode {
		const label = getCaptureLabel(t, draft, index);
		return (
			<View style={styles.card}>
				<Touchable
					aria-label={capture.isBlurred ? `${label}, ${t("review.blurred")}` : label}
					onPress={() => onSelect(index)}
					style={styles.thumbnail}
				>
					<CaptureThumbnail capture={capture} mode={draft.mode} contentFit="contain" />
					<View style={styles.tags}>
						{capture.isBlurred && <MetadataTag tone="warning" label={t("review.blurred")} />}
						{draft.mode === "card" && capture.isBackSide && <MetadataTag tone="primary" label={t("scan.backSide")} />}
					</View>
				</Touchable>
				<View style={styles.controls}>
					{earlierButton}
					<Typography variant="number">{index + 1}</Typography>
					{laterButton}
				</View>
			</View>
		);
	}

	return (
		<>
			<TopBar center={t("review.allPages")} onNavigate={onClose}>
				<RoundButton icon={Plus} label={t("review.addPages")} onPress={onAdd} />
			</TopBar>
			{draft.captures.length > 1 && (
				<Typography variant="caption" color="textSecondary" isCentered style={styles.hint}>
					{t("review.reorderHint")}
				</Typography>
			)}
			<SortableGrid
				items={draft.captures}
				columnCount={2}
				getItemKey={(capture) => capture.id}
				getItemLabel={(_, index) => getCaptureLabel(t, draft, index)}
				getCellHeight={(cellWidth) => cellWidth * THUMBNAIL_HEIGHT_RATIO + TOUCH_TARGET_SIZE}
				renderCell={renderCell}
				onMove={moveCapture}
			/>
		</>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	hint: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
	card: {
		flex: 1,
		borderRadius: RADIUS.card,
		borderWidth: 1,
		borderColor: colors.outline,
		backgroundColor: colors.cardBackground,
	},
	thumbnail: {
		flex: 1,
		marginHorizontal: SPACING.sm,
		marginTop: SPACING.sm,
		padding: SPACING.sm,
		borderRadius: RADIUS.small,
		backgroundColor: colors.recessedBackground,
	},
	tags: { position: "absolute", bottom: SPACING.xs, left: SPACING.xs, gap: SPACING.xs },
	controls: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
}));
