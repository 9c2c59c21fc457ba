import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { LoadedDocument } from "@/components/documents/DocumentLoader";
import { PageStepper } from "@/components/documents/PageStepper";
import { useShowError } from "@/components/errors/useShowError";
import { useAppNavigation } from "@/components/navigation/routes";
import { NewSignatureView } from "@/components/signatures/NewSignatureView";
import { DigitalSignatureNotice } from "@/components/tools/DigitalSignatureNotice";
import { RoundButton } from "@/components/ui/RoundButton";
import { Screen } from "@/components/ui/Screen";
import { useShowToast } from "@/components/ui/ToastProvider";
import { TopBar } from "@/components/ui/TopBar";
import { useLayoutSize } from "@/components/ui/useLayoutSize";
import { createSignatureMark } from "@/domain/annotation/createAnnotations";
import { findUnoccupiedPoint } from "@/domain/annotation/markGeometry";
import type { Signature } from "@/domain/annotation/Signature";
import type { Page } from "@/domain/document";
import type { Point } from "@/domain/geometry";
import { formatDate } from "@/i18n/formatters";
import { useUiLanguage } from "@/i18n/useUiLanguage";
import { SPACING } from "@/theme/metrics";
import type { EditorState } from "../hooks/useEditorState";
import { usePageViewport } from "../hooks/usePageViewport";
import { useTextMarks } from "../hooks/useTextMarks";
import { ApplyButton } from "./ApplyButton";
import { MarkActionBar } from "./MarkActionBar";
import { PageCanvas } from "./PageCanvas";
import { TextEntrySheet } from "./TextEntrySheet";
import { ToolOptions } from "./ToolOptions";
import { ToolPanel } from "./ToolPanel";

export function PageEditor({
	document,
	pages: storedPages,
	editor,
}: LoadedDocument & { editor: EditorState }): ReactNode {
	const { t } = useTranslation();
	const language = useUiLanguage();
	const navigation = useAppNavigation();
	const showError = useShowError();
	const showToast = useShowToast();
	// A protected document's recognized text exists only here.
	const [recognizedPages, setRecognizedPages] = useState<Page[] | null>(null);
	const [isPadOpen, setIsPadOpen] = useState(false);
	const [stageSize, handleStageLayout] = useLayoutSize();
	const pages = recognizedPages ?? storedPages;
	const page = pages[editor.pageIndex];
	const viewport = usePageViewport(page, stageSize ?? page.size);
	const textMarks = useTextMarks(editor, page);
	const isZoomed = viewport.zoomScale > 1;

	function getInsertionPoint(): Point {
		const { width, height } = viewport.viewportSize;
		const pageAnnotations = editor.annotations.filter((annotation) => annotation.page === page.index);
		return findUnoccupiedPoint(viewport.mapToPage({ x: width / 2, y: height / 2 }), pageAnnotations, page.size);
	}

	function insertSignature(signature: Signature): void {
		const annotation = createSignatureMark(page, getInsertionPoint(), signature);
		editor.saveAnnotations([annotation]);
		editor.selectAnnotation(annotation);
	}

	function startTyping(anchor: Point): void {
		if (editor.tool === "text" || editor.tool === "note") textMarks.setEntry({ kind: editor.tool, anchor });
	}

	function insertDate(): void {
		textMarks
			.saveEntry({ kind: "text", anchor: getInsertionPoint() }, formatDate(new Date(), "date", language))
			.catch(showError);
	}

	function closeEditor(): void {
		if (editor.annotations.length > 0) showToast(t("annotate.draftKept"));
		navigation.goBack();
	}

	if (isPadOpen) return <NewSignatureView onSave={insertSignature} onClose={() => setIsPadOpen(false)} />;
	return (
		<Screen background="recessedBackground">
			<TopBar
				navigationAction="close"
				onNavigate={closeEditor}
				center={
					pages.length === 1 ? (
						document.title
					) : (
						<PageStepper pages={pages} pageIndex={page.index} onPageIndexChange={editor.setPageIndex} />
					)
				}
			>
				<RoundButton
					icon={isZoomed ? ZoomOut : ZoomIn}
					label={t(isZoomed ? "document.zoomOut" : "document.zoomIn")}
					onPress={viewport.toggleZoom}
				/>
			</TopBar>
			<View style={styles.notice}>
				<DigitalSignatureNotice documents={[document]} />
			</View>
			<View onLayout={handleStageLayout} style={styles.stage}>
				{stageSize && <PageCanvas editor={editor} page={page} viewport={viewport} onPlace={startTyping} />}
				{editor.selection && (
					<MarkActionBar
						editor={editor}
						selection={editor.selection}
						pageSize={page.size}
						onEdit={textMarks.editAnnotation}
					/>
				)}
			</View>
			<ToolPanel
				editor={editor}
				options={
					<ToolOptions
						document={document}
						pages={pages}
						editor={editor}
						onPickSignature={insertSignature}
						onAddSignature={() => setIsPadOpen(true)}
						onStartTyping={() => startTyping(getInsertionPoint())}
						onAddDate={insertDate}
						onTextRecognized={setRecognizedPages}
					/>
				}
				applyButton={<ApplyButton document={document} pages={pages} editor={editor} />}
			/>
			{textMarks.entry && (
				<TextEntrySheet entry={textMarks.entry} onSave={textMarks.saveEntry} onClose={() => textMarks.setEntry(null)} />
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: SPACING.lg }, stage: { flex: 1 } });
