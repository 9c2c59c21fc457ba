import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import type { Annotation } from "@/domain/annotation/Annotation";
import type { Size } from "@/domain/geometry";
import { MarkShape } from "./MarkShape";

const BLEND_MODES = ["normal", "multiply"] as const;

/** Covers its parent, which shows the page. Highlights multiply with it, as in the PDF, so the text stays dark. */
export function MarkLayers({
	annotations,
	pageSize,
}: {
	annotations: readonly Annotation[];
	pageSize: Size;
}): ReactNode {
	return BLEND_MODES.map((mixBlendMode) => {
		const marks = annotations.filter(({ kind }) => (kind === "highlight") === (mixBlendMode === "multiply"));
		if (marks.length === 0) return null;
		return (
			<View key={mixBlendMode} aria-hidden style={[StyleSheet.absoluteFill, { mixBlendMode }]}>
				<Svg width="100%" height="100%" preserveAspectRatio="none" viewBox={`0 0 ${pageSize.width} ${pageSize.height}`}>
					{marks.map((annotation) => (
						<MarkShape key={annotation.id} annotation={annotation} />
					))}
				</Svg>
			</View>
		);
	});
}
