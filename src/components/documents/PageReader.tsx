import { useIsFocused } from "@react-navigation/native";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RoundButton } from "@/components/ui/RoundButton";
import { Screen } from "@/components/ui/Screen";
import { TopBar } from "@/components/ui/TopBar";
import { Typography } from "@/components/ui/Typography";
import { useBackButton } from "@/components/ui/useBackButton";
import { fitSize } from "@/domain/geometry";
import { useDocument } from "@/stores/documentHooks";
import { useServices } from "@/stores/ServicesContext";
import { FADE_IN, FADE_OUT } from "@/theme/animations";
import { DarkThemeProvider } from "@/theme/ThemeProvider";
import { DocumentPdfView } from "./DocumentPdfView";
import { HighlightedPage } from "./HighlightedPage";
import { PagePager } from "./PagePager";
import type { PageViewProps } from "./PagePreviewPager";
import { PageStepper } from "./PageStepper";
import { ZoomableView } from "./ZoomableView";

type PageReaderProps = PageViewProps & { title: string; onClose: () => void };

/** A dark, zoomable reader that covers its parent while it is mounted. Render it as a sibling after Screen. */
export function PageReader({
	title,
	pages,
	pageIndex,
	onPageIndexChange,
	getHighlights,
	onClose,
}: PageReaderProps): ReactNode {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const [isZoomed, setIsZoomed] = useState(false);
	const [hasPdfViewFailed, setHasPdfViewFailed] = useState(false);
	const { PdfView } = useServices().platform;
	const document = useDocument(pages[0].documentId);
	useBackButton(useIsFocused(), onClose);

	// A scan's own images are as sharp as its PDF, and only page images can show highlights.
	const prefersImages = pages.some((page) => page.imagePath !== null || getHighlights?.(page) !== undefined);
	const pdfView = PdfView && document && !prefersImages && !hasPdfViewFailed && (
		<DocumentPdfView
			PdfView={PdfView}
			document={document}
			pageIndex={pageIndex}
			onPageIndexChange={onPageIndexChange}
			isZoomed={isZoomed}
			onError={() => setHasPdfViewFailed(true)}
		/>
	);

	function showPage(newPageIndex: number): void {
		if (newPageIndex !== pageIndex) setIsZoomed(false);
		onPageIndexChange(newPageIndex);
	}

	return (
		<DarkThemeProvider>
			<Animated.View
				role="dialog"
				accessibilityViewIsModal
				onAccessibilityEscape={onClose}
				aria-label={t("document.reader")}
				entering={FADE_IN}
				exiting={FADE_OUT}
				style={StyleSheet.absoluteFill}
			>
				<Screen>
					<TopBar
						navigationAction="close"
						onNavigate={onClose}
						center={
							<Typography variant="label" numberOfLines={1}>
								{title}
							</Typography>
						}
					>
						<RoundButton
							icon={isZoomed ? ZoomOut : ZoomIn}
							label={t(isZoomed ? "document.zoomOut" : "document.zoomIn")}
							onPress={() => setIsZoomed(!isZoomed)}
						/>
					</TopBar>
					{pdfView || (
						<PagePager
							pages={pages}
							pageIndex={pageIndex}
							onPageIndexChange={showPage}
							isSwipeEnabled={!isZoomed}
							renderPage={(page, slotSize) => (
								<ZoomableView
									contentSize={fitSize(page.size, slotSize)}
									viewportSize={slotSize}
									isZoomed={isZoomed && page.index === pageIndex}
									onZoomChange={setIsZoomed}
								>
									<HighlightedPage page={page} highlights={getHighlights?.(page)} />
								</ZoomableView>
							)}
						/>
					)}
					<View style={{ paddingBottom: insets.bottom }}>
						<PageStepper pages={pages} pageIndex={pageIndex} onPageIndexChange={showPage} />
					</View>
				</Screen>
			</Animated.View>
		</DarkThemeProvider>
	);
}
