import { skipToken, useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LabeledSection } from "@/components/ui/LabeledSection";
import { LoadingIndicator } from "@/components/ui/LoadingIndicator";
import { ThemedIcon } from "@/components/ui/ThemedIcon";
import type { DocumentRecord } from "@/domain/document";
import { formatFileSize } from "@/i18n/formatters";
import { useUiLanguage } from "@/i18n/useUiLanguage";
import type { CompressionLevel } from "@/pdf/compression/compressImages";
import { createSamplePdf, previewCompression } from "@/services/tools/previewCompression";
import { useServices } from "@/stores/ServicesContext";
import { RADIUS, SPACING } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";
import { ToolHint } from "./ToolHint";

type DetailProps = { document: DocumentRecord; label: string; level: CompressionLevel | null };

function Detail({ document, label, level }: DetailProps): ReactNode {
	const styles = useThemedStyles(themedStyles);
	const services = useServices();
	const sample = useQuery({
		queryKey: ["compressionSample", document.pdfPath],
		queryFn: ({ signal }) => createSamplePdf(services, document.id, signal),
	});
	const samplePdf = sample.data;
	const { data: uri, isError } = useQuery({
		queryKey: ["compressionPreview", document.pdfPath, level],
		queryFn: samplePdf ? ({ signal }) => previewCompression(services, samplePdf, level, signal) : skipToken,
	});
	const placeholder =
		isError || sample.isError ? <ThemedIcon icon={ImageOff} color="textSecondary" /> : <LoadingIndicator />;
	return (
		<View style={styles.detail}>
			<LabeledSection label={label} />
			<View style={styles.frame}>
				{uri ? <Image source={uri} cachePolicy="none" style={StyleSheet.absoluteFill} /> : placeholder}
			</View>
		</View>
	);
}

/** A magnified part of the first page, before and after compression at level. */
export function CompressionPreview({
	document,
	level,
}: {
	document: DocumentRecord;
	level: CompressionLevel;
}): ReactNode {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	const size = formatFileSize(document.sizeBytes, useUiLanguage());
	return (
		<View style={styles.preview}>
			<View style={styles.details}>
				<Detail document={document} label={t("tools.result.before")} level={null} />
				<Detail document={document} label={t("tools.result.after")} level={level} />
			</View>
			<ToolHint text={t("optimizeTools.compress.previewHint", { size })} />
		</View>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	preview: { flexGrow: 1 },
	details: { flexGrow: 1, minHeight: 180, flexDirection: "row", gap: SPACING.md },
	detail: { flex: 1, gap: SPACING.sm },
	frame: {
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		borderRadius: RADIUS.card,
		borderWidth: 1,
		borderColor: colors.outline,
		backgroundColor: colors.recessedBackground,
	},
}));
