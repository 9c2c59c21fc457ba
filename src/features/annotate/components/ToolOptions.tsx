import Calendar from "lucide-react-native/icons/calendar";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { LoadedDocument } from "@/components/documents/DocumentLoader";
import { NotesChip } from "@/components/documents/NotesChip";
import { Swatch, SwatchPicker } from "@/components/signatures/SwatchPicker";
import { ActionButton } from "@/components/ui/ActionButton";
import { FilterChip } from "@/components/ui/FilterChip";
import { recolorAnnotation } from "@/domain/annotation/Annotation";
import { HIGHLIGHTER_COLORS, INK_COLORS, PEN_WIDTHS } from "@/domain/annotation/markStyles";
import type { Signature } from "@/domain/annotation/Signature";
import type { Page } from "@/domain/document";
import { useAppTheme } from "@/theme/ThemeProvider";
import type { EditorState } from "../hooks/useEditorState";
import { FindRedactionsChip } from "./FindRedactionsChip";
import { SignaturePicker } from "./SignaturePicker";

const TEXT_COLORS = { black: INK_COLORS.black, blue: INK_COLORS.blue, red: INK_COLORS.red };

type ToolOptionsProps = LoadedDocument & {
	editor: EditorState;
	onPickSignature: (signature: Signature) => void;
	onAddSignature: () => void;
	onStartTyping: () => void;
	onAddDate: () => void;
	onTextRecognized: (pages: Page[]) => void;
};

function PenOptions({ editor }: { editor: EditorState }): ReactNode {
	const { t } = useTranslation();
	const { colors } = useAppTheme();
	const { pen } = editor.style;
	return (
		<>
			<SwatchPicker
				colors={INK_COLORS}
				value={pen.color}
				onChange={(color) => editor.changeStyle({ pen: { ...pen, color } })}
			/>
			<View role="radiogroup" aria-label={t("annotate.penWidth")} style={styles.row}>
				{(["thin", "medium", "thick"] as const).map((name) => (
					<Swatch
						key={name}
						label={t(`annotate.penWidths.${name}`)}
						color={colors.textPrimary}
						strokeWidth={PEN_WIDTHS[name]}
						isSelected={pen.strokeWidth === PEN_WIDTHS[name]}
						onPress={() => editor.changeStyle({ pen: { ...pen, strokeWidth: PEN_WIDTHS[name] } })}
					/>
				))}
			</View>
		</>
	);
}

/** The controls of the active tool, as the children of a row. */
export function ToolOptions({ editor, document, pages, ...actions }: ToolOptionsProps): ReactNode {
	const { t } = useTranslation();
	const { annotations, selection, style } = editor;

	function changeColor(kind: "text" | "highlight", color: string): void {
		editor.changeStyle(kind === "text" ? { textColor: color } : { highlightColor: color });
		if (selection?.kind === kind) editor.saveAnnotations([recolorAnnotation(selection, color)]);
	}

	switch (editor.tool) {
		case "select":
			return (
				<ActionButton
					variant="text"
					icon={Trash}
					label={t("annotate.deleteAll")}
					isDisabled={annotations.length === 0}
					onPress={() => editor.deleteAnnotations(annotations)}
				/>
			);
		case "sign":
			return <SignaturePicker selection={selection} onPick={actions.onPickSignature} onAdd={actions.onAddSignature} />;
		case "text":
			return (
				<>
					<FilterChip icon={Plus} label={t("annotate.addText")} onPress={actions.onStartTyping} />
					<FilterChip icon={Calendar} label={t("annotate.addDate")} onPress={actions.onAddDate} />
					<SwatchPicker colors={TEXT_COLORS} value={style.textColor} onChange={(color) => changeColor("text", color)} />
				</>
			);
		case "highlight":
			return (
				<SwatchPicker
					colors={HIGHLIGHTER_COLORS}
					value={style.highlightColor}
					onChange={(color) => changeColor("highlight", color)}
				/>
			);
		case "note":
			return (
				<>
					<FilterChip icon={Plus} label={t("annotate.addNote")} onPress={actions.onStartTyping} />
					<NotesChip document={document} onShowPage={editor.setPageIndex} />
				</>
			);
		case "draw":
			return <PenOptions editor={editor} />;
		case "redact":
			return (
				<FindRedactionsChip
					document={document}
					pages={pages}
					editor={editor}
					onTextRecognized={actions.onTextRecognized}
				/>
			);
	}
}

const styles = StyleSheet.create({ row: { flexDirection: "row" } });
