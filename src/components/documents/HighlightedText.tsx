import { type ComponentProps, Fragment, type ReactNode } from "react";
import { StyleSheet, Text } from "react-native";
import { Typography } from "@/components/ui/Typography";
import type { TextRange } from "@/domain/search/textRanges";
import { HIGHLIGHT_COLORS } from "@/theme/colors";

export type TextHighlight = TextRange & { isActive?: boolean };

type HighlightedTextProps = Omit<ComponentProps<typeof Typography>, "children"> & {
	text: string;
	/** Ordered and disjoint. */
	ranges: readonly TextHighlight[];
};

export function HighlightedText({ text, ranges, ...typographyProps }: HighlightedTextProps): ReactNode {
	return (
		<Typography {...typographyProps}>
			{ranges.map(({ start, end, isActive }, rangeIndex) => (
				<Fragment key={start}>
					{text.slice(ranges[rangeIndex - 1]?.end ?? 0, start)}
					<Text style={[styles.match, isActive && styles.activeMatch]}>{text.slice(start, end)}</Text>
				</Fragment>
			))}
			{text.slice(ranges.at(-1)?.end ?? 0)}
		</Typography>
	);
}

const styles = StyleSheet.create({
	match: { color: HIGHLIGHT_COLORS.text, backgroundColor: HIGHLIGHT_COLORS.match },
	activeMatch: { backgroundColor: HIGHLIGHT_COLORS.activeMatch, textDecorationLine: "underline" },
});
