import MoveDiagonal2 from "lucide-react-native/icons/move-diagonal-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";
import { getDragActionOffset, useDragActions } from "@/components/documents/dragActions";
import type { Annotation } from "@/domain/annotation/Annotation";
import { isResizable, moveAnnotation } from "@/domain/annotation/markGeometry";
import { scaleRect } from "@/domain/geometry";
import { PAPER_COLOR, THEME_COLORS } from "@/theme/colors";
import { RADIUS, SPACING } from "@/theme/metrics";
import type { CanvasProps } from "../hooks/useCanvasGestures";

const HANDLE_SIZE = 22;
const HANDLE_ICON_SIZE = 13;
/** Keeps the handle off a mark that is only one line high. */
const HANDLE_OFFSET = [{ translateX: 5 }, { translateY: 5 }];
const ACCESSIBILITY_STEP_DP = 8;

type MarkFrameProps = Pick<CanvasProps, "editor" | "page" | "viewport"> & { annotation: Annotation };

/** Lets a screen reader select and move annotation, and shows its outline and handle while it is selected. */
export function MarkFrame({ annotation, editor, page, viewport }: MarkFrameProps): ReactNode {
	const { t } = useTranslation();
	const dragActions = useDragActions();
	const { contentSize, pointsPerDp, zoomScale } = viewport;
	const { x, y, w, h } = scaleRect(annotation.rect, contentSize.width / page.size.width);
	const isSelected = editor.selection?.id === annotation.id;
	// The frame is inside the zoomed view, and keeps its size on the screen.
	const gap = SPACING.xs / zoomScale;

	function handleAccessibilityAction(event: AccessibilityActionEvent): void {
		const offset = getDragActionOffset(event, ACCESSIBILITY_STEP_DP * pointsPerDp);
		editor.selectAnnotation(annotation);
		if (offset) editor.saveAnnotations([moveAnnotation(annotation, offset, page.size)]);
	}

	return (
		<View
			accessible
			role="img"
			aria-label={t(`annotate.kinds.${annotation.kind}`)}
			aria-selected={isSelected}
			accessibilityActions={[{ name: "activate" }, ...dragActions]}
			onAccessibilityAction={handleAccessibilityAction}
			style={[styles.frame, { left: x, top: y, width: w, height: h }]}
		>
			{isSelected && (
				<View style={[styles.outline, { inset: -gap, borderRadius: gap, borderWidth: 1.5 / zoomScale }]}>
					{isResizable(annotation) && (
						<View style={[styles.handle, { transform: [{ scale: 1 / zoomScale }, ...HANDLE_OFFSET] }]}>
							<MoveDiagonal2 color={PAPER_COLOR} size={HANDLE_ICON_SIZE} />
						</View>
					)}
				</View>
			)}
		</View>
	);
}

// The colours are those of the light theme, because the frame is drawn on paper.
const styles = StyleSheet.create({
	frame: { position: "absolute" },
	outline: { position: "absolute", borderColor: THEME_COLORS.light.primary },
	handle: {
		position: "absolute",
		right: -HANDLE_SIZE / 2,
		bottom: -HANDLE_SIZE / 2,
		width: HANDLE_SIZE,
		height: HANDLE_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.full,
		backgroundColor: THEME_COLORS.light.primary,
	},
});
