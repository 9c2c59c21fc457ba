import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { LoadedDocument } from "@/components/documents/DocumentLoader";
import { PagePreviewPager } from "@/components/documents/PagePreviewPager";
import { PageReader } from "@/components/documents/PageReader";
import { JobSheet } from "@/components/jobs/JobSheet";
import type { StackParams } from "@/components/navigation/routes";
import { Screen } from "@/components/ui/Screen";
import { VaultShareButton } from "@/components/vault/VaultShareButton";
import { useIsInVault } from "@/stores/vaultHooks";
import { SPACING } from "@/theme/metrics";
import { getRouteHighlights } from "../getRouteHighlights";
import { useFindInText } from "../hooks/useFindInText";
import { useRecognizedPages } from "../hooks/useRecognizedPages";
import { needsRecognition } from "../pageTextStates";
import type { ViewMode } from "../viewModes";
import { DocumentChips } from "./DocumentChips";
import { DocumentSummary } from "./DocumentSummary";
import { DocumentTextView } from "./DocumentTextView";
import { DocumentToolbar } from "./DocumentToolbar";
import { DocumentTopBar } from "./DocumentTopBar";
import { FindField } from "./FindField";
import { FindNavigator } from "./FindNavigator";
import { MoreButton } from "./MoreButton";
import { ShareButton } from "./ShareButton";
import { VaultToolbar } from "./VaultToolbar";

export function DocumentViewer({
	document,
	pages: storedPages,
	params,
}: LoadedDocument & { params: StackParams["Document"] }): ReactNode {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const isInVault = useIsInVault();
	const { pages, recognitionJob, startRecognition } = useRecognizedPages({ document, pages: storedPages });
	const [viewMode, setViewMode] = useState<ViewMode>("pages");
	const [isReaderOpen, setIsReaderOpen] = useState(false);
	const [requestedPageIndex, setPageIndex] = useState(params.pageIndex ?? 0);
	// Edit scan can delete the page that params names.
	const pageIndex = Math.min(requestedPageIndex, pages.length - 1);
	const routeHighlights = getRouteHighlights({ document, pages }, params);
	const find = useFindInText({ document, pages });
	const { matches, activeMatch, getPageHighlights } = find.isOpen ? find : routeHighlights;
	const pageViewProps = { pages, pageIndex, onPageIndexChange: setPageIndex, getHighlights: getPageHighlights };

	const { pageIndex: matchPageIndex, start: matchStart } = activeMatch ?? {};
	useEffect(() => {
		if (matchPageIndex !== undefined && matchStart !== undefined) setPageIndex(matchPageIndex);
	}, [matchPageIndex, matchStart]);

	function openReader(): void {
		Keyboard.dismiss();
		setIsReaderOpen(true);
	}

	function showPage(newPageIndex: number): void {
		setPageIndex(newPageIndex);
		setViewMode("pages");
	}

	const shareButton = isInVault ? (
		<VaultShareButton documentId={document.id} />
	) : (
		<ShareButton documentId={document.id} />
	);
	const toolbar = isInVault ? (
		<VaultToolbar document={document} pages={pages} />
	) : (
		<DocumentToolbar documentId={document.id} pageIndex={pageIndex} />
	);
	return (
		<>
			<View aria-hidden={isReaderOpen} style={styles.fill}>
				<Screen>
					{find.isOpen ? (
						<FindField find={find} pageIndex={pageIndex} />
					) : (
						<DocumentTopBar
							viewMode={viewMode}
							onViewModeChange={setViewMode}
							onFind={() => find.setQuery(params.highlightQuery ?? "", pageIndex)}
						>
							<MoreButton document={document} pages={pages} />
						</DocumentTopBar>
					)}
					<KeyboardAvoidingView
						behavior="padding"
						enabled={find.isOpen}
						keyboardVerticalOffset={-insets.bottom}
						style={styles.fill}
					>
						{viewMode === "pages" ? (
							<PagePreviewPager {...pageViewProps} onOpenPage={openReader} />
						) : (
							<DocumentTextView
								document={document}
								pages={pages}
								pageIndex={pageIndex}
								matches={matches}
								activeMatch={activeMatch}
								onPageIndexChange={setPageIndex}
								onShowPage={showPage}
								onRecognize={startRecognition}
							/>
						)}
						{viewMode === "pages" && !find.isOpen && (
							<DocumentChips document={document} pages={pages} onShowPage={showPage} onRecognize={startRecognition} />
						)}
						<View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.sm }]}>
							{viewMode === "pages" && !find.isOpen && <DocumentSummary document={document} action={shareButton} />}
							{find.isOpen ? (
								<FindNavigator
									find={find}
									onRecognize={pages.some(needsRecognition) ? startRecognition : undefined}
									viewMode={viewMode}
									onViewModeChange={setViewMode}
								/>
							) : (
								toolbar
							)}
						</View>
					</KeyboardAvoidingView>
				</Screen>
			</View>
			<JobSheet job={recognitionJob} title={t("tools.recognition.progress")} unit="page" />
			{isReaderOpen && <PageReader {...pageViewProps} title={document.title} onClose={() => setIsReaderOpen(false)} />}
		</>
	);
}

const styles = StyleSheet.create({ fill: { flex: 1 }, footer: { gap: SPACING.lg, paddingHorizontal: SPACING.lg } });
