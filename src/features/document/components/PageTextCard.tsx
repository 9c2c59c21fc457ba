import Copy from "lucide-react-native/icons/copy";
import FileImage from "lucide-react-native/icons/file-image";
import ScanText from "lucide-react-native/icons/scan-text";
import Table from "lucide-react-native/icons/table";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";
import { HighlightedText, type TextHighlight } from "@/components/documents/HighlightedText";
import { TextTable } from "@/components/documents/TextTable";
import { useCopyText } from "@/components/documents/useCopyText";
import { ActionButton } from "@/components/ui/ActionButton";
import { Card } from "@/components/ui/Card";
import { RoundButton } from "@/components/ui/RoundButton";
import { Typography } from "@/components/ui/Typography";
import type { DocumentRecord, Page } from "@/domain/document";
import type { LayoutElement } from "@/domain/layout/LayoutElement";
import { sliceRanges } from "@/domain/search/textRanges";
import { analyzePageText } from "@/services/search/documentText";
import { useIsInVault } from "@/stores/vaultHooks";
import { SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { needsRecognition } from "../pageTextStates";

type HighlightProps = {
	ranges: readonly TextHighlight[];
	/** Receives the approximate distance, in dp, from the top of the card to the active range. */
	onActiveRangeLayout: (offsetY: number) => void;
};

function TextElement({
	element,
	text,
	ranges,
	onActiveRangeLayout,
}: HighlightProps & { element: LayoutElement; text: string }): ReactNode {
	const { t } = useTranslation();
	const copyText = useCopyText();
	// The system's selection menu does not mark the copied text as sensitive.
	const isSelectable = !useIsInVault();
	const activeStart = ranges.find((range) => range.isActive)?.start;

	function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
		if (activeStart !== undefined) onActiveRangeLayout(layout.y + (layout.height * activeStart) / text.length);
	}

	// The key remounts the view, so onLayout is called again for each new active range.
	return (
		<View key={activeStart} onLayout={handleLayout}>
			{element.kind === "table" ? (
				<>
					<TextTable rows={element.rows} ranges={ranges} />
					<ActionButton variant="text" icon={Table} label={t("document.copyTable")} onPress={() => copyText(text)} />
				</>
			) : (
				<HighlightedText
					selectable={isSelectable}
					variant={element.isHeading ? "button" : "body"}
					isCentered={element.alignment === "center"}
					text={text}
					ranges={ranges}
				/>
			)}
		</View>
	);
}

type PageTextCardProps = HighlightProps & {
	document: DocumentRecord;
	page: Page;
	onShowPage: () => void;
	onRecognize: () => void;
};

/** One page's paragraphs and tables. ranges are offsets in its PageText. */
export function PageTextCard({
	document,
	page,
	ranges,
	onActiveRangeLayout,
	onShowPage,
	onRecognize,
}: PageTextCardProps): ReactNode {
	const { t } = useTranslation();
	const copyText = useCopyText();
	const { text, elements } = analyzePageText(document, page);
	const pageNumber = page.index + 1;
	return (
		<Card style={styles.card}>
			<View style={styles.header}>
				<Typography role="heading" variant="metadata" color="textSecondary" style={styles.pageNumber}>
					{t("common.pageNumber", { pageNumber })}
				</Typography>
				<RoundButton
					variant="plain"
					icon={FileImage}
					label={t("document.showPage", { pageNumber })}
					onPress={onShowPage}
				/>
				<RoundButton
					variant="plain"
					icon={Copy}
					label={t("document.copyPage", { pageNumber })}
					isDisabled={text === ""}
					onPress={() => copyText(text)}
				/>
			</View>
			{text === "" && <Typography color="textSecondary">{t("document.noText")}</Typography>}
			{needsRecognition(page) && (
				<ActionButton variant="outlined" icon={ScanText} label={t("tools.recognition.start")} onPress={onRecognize} />
			)}
			{elements.map(({ element, start, end }) => (
				<TextElement
					key={start}
					element={element}
					text={text.slice(start, end)}
					ranges={sliceRanges(ranges, start, end - start)}
					onActiveRangeLayout={onActiveRangeLayout}
				/>
			))}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { marginHorizontal: SPACING.lg, marginTop: SPACING.sm, marginBottom: SPACING.xs, paddingTop: SPACING.xs },
	header: {
		minHeight: TOUCH_TARGET_SIZE,
		flexDirection: "row",
		alignItems: "center",
		marginRight: -SPACING.md,
		marginBottom: -SPACING.sm,
	},
	pageNumber: { flex: 1 },
});
