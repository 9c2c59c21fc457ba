import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { PageImage } from "@/components/documents/PageImage";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";
import { type CanvasProps, useCanvasGestures } from "../hooks/useCanvasGestures";
import { MarkFrame } from "./MarkFrame";
import { MarkLayers } from "./MarkLayers";

export function PageCanvas(props: CanvasProps): ReactNode {
	const { editor, page, viewport } = props;
	const { transform, contentSize } = viewport;
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	const { gesture, pendingAnnotation } = useCanvasGestures(props);
	const savedAnnotations = editor.annotations
		.filter((annotation) => annotation.page === page.index)
		.map((annotation) => (annotation.id === pendingAnnotation?.id ? pendingAnnotation : annotation));
	const isDrawing = pendingAnnotation !== null && !savedAnnotations.includes(pendingAnnotation);
	const zoomStyle = useAnimatedStyle(() => {
		const { x, y, scale } = transform.get();
		return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
	});

	return (
		<GestureDetector gesture={gesture}>
			<View collapsable={false} style={styles.viewport}>
				<Animated.View style={[styles.paper, contentSize, zoomStyle]}>
					<View
						accessible
						role="img"
						aria-label={t("common.pageNumber", { pageNumber: page.index + 1 })}
						style={StyleSheet.absoluteFill}
					>
						<PageImage page={page} resolution="full" />
					</View>
					<MarkLayers
						annotations={isDrawing ? [...savedAnnotations, pendingAnnotation] : savedAnnotations}
						pageSize={page.size}
					/>
					{savedAnnotations.map((annotation) => (
						<MarkFrame key={annotation.id} annotation={annotation} editor={editor} page={page} viewport={viewport} />
					))}
				</Animated.View>
			</View>
		</GestureDetector>
	);
}

const themedStyles = defineStyles(({ shadows }) => ({
	viewport: { flex: 1, alignItems: "center", justifyContent: "center", overflow: "hidden" },
	paper: { position: "absolute", isolation: "isolate", boxShadow: shadows.low },
}));
