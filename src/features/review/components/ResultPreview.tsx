import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ErrorMessage } from "@/components/errors/ErrorMessage";
import { LoadingIndicator } from "@/components/ui/LoadingIndicator";
import type { Capture, CaptureMode } from "@/domain/document";
import { fitSize, type Size } from "@/domain/geometry";
import { RADIUS, SPACING } from "@/theme/metrics";
import { useCapturePreview } from "../hooks/useCapturePreview";
import { GutterHandle } from "./GutterHandle";

const PREVIEW_SIDE_PIXELS = 1100;

type ResultPreviewProps = {
	capture: Capture;
	mode: CaptureMode;
	bounds: Size;
	onGutterChange: (gutterPosition: number) => void;
};

/** Shows the page as it will be saved and, on a book spread, where it is split. */
export function ResultPreview({ capture, mode, bounds, onGutterChange }: ResultPreviewProps): ReactNode {
	const { t } = useTranslation();
	const { data: preview, error, isFetching, refetch } = useCapturePreview(capture, mode, PREVIEW_SIDE_PIXELS);
	if (error) return <ErrorMessage error={error} onRetry={refetch} />;
	if (!preview) return <LoadingIndicator />;
	const size = fitSize(preview.size, { width: bounds.width - 2 * SPACING.md, height: bounds.height - 2 * SPACING.md });
	return (
		<View style={size}>
			<View accessible role="img" aria-label={t("review.result")} aria-busy={isFetching} style={styles.page}>
				<Image source={preview.uri} cachePolicy="none" contentFit="fill" style={StyleSheet.absoluteFill} />
			</View>
			{mode === "book" && capture.gutterPosition !== null && (
				<GutterHandle position={capture.gutterPosition} spreadWidth={size.width} onChange={onGutterChange} />
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	page: { flex: 1, overflow: "hidden", borderRadius: RADIUS.page, pointerEvents: "box-only" },
});
