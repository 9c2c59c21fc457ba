import type { ReactNode } from "react";
import { View } from "react-native";
import { TextTable } from "@/components/documents/TextTable";
import { Typography } from "@/components/ui/Typography";
import type { LanguagePair } from "@/domain/translation/languages";
import { parseTableRows, type TranslationBlock } from "@/domain/translation/TranslationPage";
import { clampNumber, createIndexes } from "@/lib/math";
import { RADIUS, SPACING } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";

const CHARACTERS_PER_SKELETON_LINE = 26;
const MAX_SKELETON_LINE_COUNT = 6;

/** Grey lines that stand for a translation that has not arrived. */
function TextSkeleton({ textLength }: { textLength: number }): ReactNode {
	const styles = useThemedStyles(themedStyles);
	const lineCount = clampNumber(Math.round(textLength / CHARACTERS_PER_SKELETON_LINE), 1, MAX_SKELETON_LINE_COUNT);
	return createIndexes(lineCount).map((lineIndex) => (
		<View key={lineIndex} style={[styles.skeletonLine, lineIndex === lineCount - 1 && styles.lastSkeletonLine]} />
	));
}

type BlockRowProps = {
	block: TranslationBlock;
	pair: LanguagePair;
	/** Reserves space for a translation that has not arrived. */
	isTranslating: boolean;
	/** Puts the translation below the original. */
	isStacked: boolean;
};

/** A paragraph beside its translation. A table needs the full width, so its translation is below it. */
export function BlockRow({ block, pair, isTranslating, isStacked }: BlockRowProps): ReactNode {
	const styles = useThemedStyles(themedStyles);
	const { kind, original, translation } = block;
	if (kind === "table") {
		return (
			<View style={styles.stack}>
				<TextTable rows={parseTableRows(original)} ranges={[]} />
				{translation !== null && <TextTable rows={parseTableRows(translation)} ranges={[]} />}
			</View>
		);
	}
	const mainVariant = kind === "heading" ? "labelStrong" : "body";
	if (translation === null && !isTranslating) {
		return (
			<Typography selectable accessibilityLanguage={pair.from} variant={mainVariant} style={styles.stack}>
				{original}
			</Typography>
		);
	}
	return (
		<View style={isStacked ? styles.stack : styles.row}>
			<View style={!isStacked && styles.original}>
				<Typography
					selectable
					accessibilityLanguage={pair.from}
					variant={kind === "heading" ? "captionStrong" : "caption"}
					color="textSecondary"
				>
					{original}
				</Typography>
			</View>
			<View style={!isStacked && styles.translation}>
				{translation === null ? (
					<TextSkeleton textLength={original.length} />
				) : (
					<Typography selectable accessibilityLanguage={pair.to} variant={mainVariant}>
						{translation}
					</Typography>
				)}
			</View>
		</View>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	row: { flexDirection: "row" },
	original: { flex: 4, padding: SPACING.md },
	translation: { flex: 5, padding: SPACING.md, borderLeftWidth: 1, borderLeftColor: colors.separator },
	stack: { gap: SPACING.sm, padding: SPACING.md },
	skeletonLine: { height: 9, marginVertical: 5, borderRadius: RADIUS.full, backgroundColor: colors.iconBackground },
	lastSkeletonLine: { width: "60%" },
}));
