import type { ComponentRef, ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Svg from "react-native-svg";
import { Typography } from "@/components/ui/Typography";
import { createStrokePath, type Pen } from "@/domain/annotation/Drawing";
import type { Point } from "@/domain/geometry";
import { PAPER_COLOR, THEME_COLORS } from "@/theme/colors";
import { RADIUS, SPACING } from "@/theme/metrics";
import { ThemeProvider } from "@/theme/ThemeProvider";
import { InkPath } from "./InkPath";
import { useStrokeGesture } from "./useStrokeGesture";

type SignaturePadProps = {
	strokes: readonly Point[][];
	pen: Pen;
	/** Receives the view that has the ink and no background. */
	inkRef: Ref<ComponentRef<typeof View>>;
	onStroke: (points: Point[]) => void;
};

export function SignaturePad({ strokes, pen, inkRef, onStroke }: SignaturePadProps): ReactNode {
	const { t } = useTranslation();
	const { gesture, activePoints } = useStrokeGesture({ onStroke, onTap: (point) => onStroke([point]) });
	return (
		<GestureDetector gesture={gesture}>
			<View accessible role="img" aria-label={t("signatures.pad")} collapsable={false} style={styles.paper}>
				<View style={styles.baseline}>
					<ThemeProvider name="light">
						<Typography variant="metadata" color="textSecondary" isCentered>
							{t("signatures.signHere")}
						</Typography>
					</ThemeProvider>
				</View>
				<View ref={inkRef} collapsable={false} style={StyleSheet.absoluteFill}>
					<Svg width="100%" height="100%">
						{strokes.length > 0 && <InkPath svgPath={strokes.map(createStrokePath).join("")} pen={pen} />}
						{activePoints.length > 0 && <InkPath svgPath={createStrokePath(activePoints)} pen={pen} />}
					</Svg>
				</View>
			</View>
		</GestureDetector>
	);
}

const styles = StyleSheet.create({
	paper: {
		flex: 1,
		maxHeight: 340,
		justifyContent: "flex-end",
		overflow: "hidden",
		borderRadius: RADIUS.card,
		borderWidth: 1,
		borderColor: THEME_COLORS.light.outline,
		backgroundColor: PAPER_COLOR,
	},
	baseline: {
		height: "28%",
		marginHorizontal: SPACING.xxl,
		paddingTop: SPACING.sm,
		borderTopWidth: 1,
		borderTopColor: THEME_COLORS.light.disabled,
	},
});
