import Minus from "lucide-react-native/icons/minus";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RoundButton } from "@/components/ui/RoundButton";
import { Typography } from "@/components/ui/Typography";
import type { Annotation, AnnotationOf } from "@/domain/annotation/Annotation";
import { isResizable, scaleAnnotation } from "@/domain/annotation/markGeometry";
import type { Size } from "@/domain/geometry";
import { getRectCenter } from "@/domain/rects";
import { RADIUS, SPACING } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";
import type { EditorState } from "../hooks/useEditorState";

const SCALE_STEP = 1.15;

type MarkActionBarProps = {
	editor: EditorState;
	selection: Annotation;
	pageSize: Size;
	onEdit: (annotation: AnnotationOf<"text" | "note">) => void;
};

/** Floats over the half of the page that the selection is not in. */
export function MarkActionBar({ editor, selection, pageSize, onEdit }: MarkActionBarProps): ReactNode {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	const isInLowerHalf = getRectCenter(selection.rect).y > pageSize.height / 2;
	const scaleSelection = (factor: number): void =>
		editor.saveAnnotations([scaleAnnotation(selection, factor, pageSize)]);
	return (
		<View style={[styles.bar, isInLowerHalf ? { top: SPACING.lg } : { bottom: SPACING.lg }]}>
			{selection.kind === "note" && (
				<Typography variant="caption" numberOfLines={2} style={styles.noteText}>
					{selection.payload.text}
				</Typography>
			)}
			{isResizable(selection) && (
				<>
					<RoundButton
						variant="plain"
						icon={Minus}
						label={t("annotate.smaller")}
						onPress={() => scaleSelection(1 / SCALE_STEP)}
					/>
					<RoundButton
						variant="plain"
						icon={Plus}
						label={t("annotate.larger")}
						onPress={() => scaleSelection(SCALE_STEP)}
					/>
				</>
			)}
			{(selection.kind === "text" || selection.kind === "note") && (
				<RoundButton variant="plain" icon={Pencil} label={t("annotate.edit")} onPress={() => onEdit(selection)} />
			)}
			<RoundButton
				variant="plain"
				icon={Trash}
				label={t("common.delete")}
				onPress={() => editor.deleteAnnotations([selection])}
			/>
		</View>
	);
}

const themedStyles = defineStyles(({ colors, shadows }) => ({
	bar: {
		position: "absolute",
		maxWidth: "88%",
		alignSelf: "center",
		flexDirection: "row",
		alignItems: "center",
		paddingHorizontal: SPACING.xs,
		borderRadius: RADIUS.full,
		borderWidth: 1,
		borderColor: colors.outline,
		backgroundColor: colors.cardBackground,
		boxShadow: shadows.low,
	},
	noteText: { flexShrink: 1, paddingLeft: SPACING.lg },
}));
