import { useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import ImageOff from "lucide-react-native/icons/image-off";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getErrorMessage } from "@/components/errors/getErrorMessage";
import { LoadingIndicator } from "@/components/ui/LoadingIndicator";
import { ThemedIcon } from "@/components/ui/ThemedIcon";
import { Typography } from "@/components/ui/Typography";
import { hasErrorCode } from "@/domain/AppError";
import { CancellationError } from "@/lib/cancellation";
import type { PageImageRequest } from "@/services/pdf/PageImageCache";
import { useLockedDocument } from "@/stores/documentHooks";
import { useServices } from "@/stores/ServicesContext";
import { PAPER_COLOR } from "@/theme/colors";
import { SPACING } from "@/theme/metrics";
import { ThemeProvider } from "@/theme/ThemeProvider";

const MAX_RETRY_COUNT = 2;

/** The sandbox was killed or its memory was cleared; the next request opens a new one. */
function isInterruption(error: unknown): boolean {
	return hasErrorCode(error, "sandboxStopped") || error instanceof CancellationError;
}

type RenderedPageImageProps = PageImageRequest & {
	/** True if the parent shows a stored thumbnail, which replaces the loading indicator. */
	hasPlaceholder: boolean;
};

/** Covers its parent with a page that is rendered from the PDF into memory. Unmounting cancels a pending render. */
export function RenderedPageImage({ hasPlaceholder, ...request }: RenderedPageImageProps): ReactNode {
	const { t } = useTranslation();
	const { pageImages } = useServices();
	const { document, pageIndex, resolution } = request;
	const isFullSize = resolution === "full";
	const isLocked = useLockedDocument([document.id]) !== undefined;
	const { data: uri, error } = useQuery<string>({
		queryKey: ["pageImage", document.pdfPath, pageIndex, resolution, isLocked],
		queryFn: ({ signal }) => pageImages.loadImageUri(request, signal),
		placeholderData: () => pageImages.findImageUri(request),
		retry: (retryCount, failure) => retryCount < MAX_RETRY_COUNT && isInterruption(failure),
	});

	if (uri !== undefined) {
		return (
			<Image
				source={uri}
				recyclingKey={`${document.pdfPath}:${pageIndex}`}
				cachePolicy="none"
				contentFit="fill"
				allowDownscaling={!isFullSize}
				style={StyleSheet.absoluteFill}
			/>
		);
	}
	// Paper is white in every theme.
	return (
		<ThemeProvider name="light">
			{error ? (
				<View style={[StyleSheet.absoluteFill, styles.failure]}>
					<ThemedIcon icon={isLocked ? Lock : ImageOff} color="textSecondary" size="large" />
					{isFullSize && (
						<Typography variant="caption" color="textSecondary" isCentered>
							{getErrorMessage(t, error)}
						</Typography>
					)}
				</View>
			) : (
				isFullSize && !hasPlaceholder && <LoadingIndicator />
			)}
		</ThemeProvider>
	);
}

const styles = StyleSheet.create({
	failure: {
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.sm,
		paddingHorizontal: "10%",
		backgroundColor: PAPER_COLOR,
	},
});
