import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { LoadedDocument } from "@/components/documents/DocumentLoader";
import { useShowError } from "@/components/errors/useShowError";
import { NewSignatureView } from "@/components/signatures/NewSignatureView";
import { DigitalSignatureNotice } from "@/components/tools/DigitalSignatureNotice";
import { Screen } from "@/components/ui/Screen";
import { useLayoutSize } from "@/components/ui/useLayoutSize";
import { findUnoccupiedPoint } from "@/domain/annotation/markGeometry";
import type { Page } from "@/domain/document";
import type { Point } from "@/domain/geometry";
import { formatDate } from "@/i18n/formatters";
import { useUiLanguage } from "@/i18n/useUiLanguage";
import { SPACING } from "@/theme/metrics";
import type { EditorState } from "../hooks/useEditorState";
import { usePageViewport } from "../hooks/usePageViewport";
import { type SignatureTarget, useSignatureMarks } from "../hooks/useSignatureMarks";
import { useTextMarks } from "../hooks/useTextMarks";
import { ApplyButton } from "./ApplyButton";
import { EditorTopBar } from "./EditorTopBar";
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
	const language = useUiLanguage();
	const showError = useShowError();
	// A protected document's recognized text exists only here.
	const [recognizedPages, setRecognizedPages] = useState<Page[] | null>(null);
	const [stageSize, handleStageLayout] = useLayoutSize();
	const pages = recognizedPages ?? storedPages;
	const page = pages[editor.pageIndex];
	const viewport = usePageViewport(page, stageSize ?? page.size);
	const textMarks = useTextMarks(editor, page);
	const { padTarget, setPadTarget, insertSignature, signAt, moveUnpositionedMark } = useSignatureMarks(editor, page);

	function getInsertionPoint(): Point {
		const { width, height } = viewport.viewportSize;
		const pageAnnotations = editor.annotations.filter((annotation) => annotation.page === page.index);
		return findUnoccupiedPoint(viewport.mapToPage({ x: width / 2, y: height / 2 }), pageAnnotations, page.size);
	}

	function getSignatureTarget(): SignatureTarget {
		return { center: getInsertionPoint(), isChosen: viewport.zoomScale > 1 };
	}

	function placeMark(anchor: Point): void {
		if (editor.tool === "sign") signAt(anchor);
		if (editor.tool === "text" || editor.tool === "note") textMarks.setEntry({ kind: editor.tool, anchor });
	}

	function insertDate(): void {
		textMarks
			.saveEntry({ kind: "text", anchor: getInsertionPoint() }, formatDate(new Date(), "date", language))
			.catch(showError);
	}

	function showPage(pageIndex: number): void {
		if (pageIndex < 0 || pageIndex >= pages.length) return;
		moveUnpositionedMark(pages[pageIndex]);
		editor.setPageIndex(pageIndex);
	}

	if (padTarget) {
		return (
			<NewSignatureView
				onSave={(signature) => insertSignature(signature, padTarget)}
				onClose={() => setPadTarget(null)}
			/>
		);
	}
	return (
		<Screen background="recessedBackground">
			<EditorTopBar
				document={document}
				pages={pages}
				editor={editor}
				viewport={viewport}
				onPageIndexChange={showPage}
			/>
			<View style={styles.notice}>
				<DigitalSignatureNotice documents={[document]} />
			</View>
			<View onLayout={handleStageLayout} style={styles.stage}>
				{stageSize && (
					<PageCanvas
						editor={editor}
						page={page}
						viewport={viewport}
						onPlace={placeMark}
						onPageIndexChange={showPage}
					/>
				)}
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
						onPickSignature={(signature) => insertSignature(signature, getSignatureTarget())}
						onAddSignature={() => setPadTarget(getSignatureTarget())}
						onStartTyping={() => placeMark(getInsertionPoint())}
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
