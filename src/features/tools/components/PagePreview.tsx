import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Text } from "react-native-svg";
import { PageStepper } from "@/components/documents/PageStepper";
import { FittedPage } from "@/components/tools/FittedPage";
import type { Page } from "@/domain/document";
import type { Size } from "@/domain/geometry";
import type { TextStamp } from "@/domain/stamps/TextStamp";
import { RADIUS, SPACING } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";
import { TEXT_STYLES } from "@/theme/typography";

function StampOverlay({ pageSize, stamps }: { pageSize: Size; stamps: readonly TextStamp[] }): ReactNode {
	return (
		<View aria-hidden style={StyleSheet.absoluteFill}>
			<Svg width="100%" height="100%" viewBox={`0 0 ${pageSize.width} ${pageSize.height}`}>
				{stamps.map(({ text, color, angleDegrees, ...textProps }) => (
					<Text
						key={`${textProps.x} ${textProps.y}`}
						{...textProps}
						fill={color}
						fontFamily={TEXT_STYLES.body.fontFamily}
						transform={`rotate(${angleDegrees} ${textProps.x} ${textProps.y})`}
					>
						{text}
					</Text>
				))}
			</Svg>
		</View>
	);
}

type PagePreviewProps = {
	pages: Page[];
	getStamps?: (page: Page) => TextStamp[];
	/** Shows the page at the full width, from this edge. */
	magnifiedEdge?: "top" | "bottom";
};

/** Shows one page at a time with the stamps that a tool would add. It grows to fill the free space of OptionsContent. */
export function PagePreview({ pages, getStamps, magnifiedEdge }: PagePreviewProps): ReactNode {
	const styles = useThemedStyles(themedStyles);
	const [pageIndex, setPageIndex] = useState(0);
	const page = pages[pageIndex];
	const aspectRatio = page.size.width / page.size.height;
	return (
		<View style={[styles.stage, pages.length > 1 && styles.aboveStepper]}>
			<View style={[styles.viewport, magnifiedEdge && styles.clipped]}>
				<View style={magnifiedEdge ? [styles.magnified, { [magnifiedEdge]: 0, aspectRatio }] : styles.viewport}>
					<FittedPage
						page={page}
						resolution="full"
						renderOverlay={() => getStamps && <StampOverlay pageSize={page.size} stamps={getStamps(page)} />}
					/>
				</View>
			</View>
			{pages.length > 1 && <PageStepper pages={pages} pageIndex={pageIndex} onPageIndexChange={setPageIndex} />}
		</View>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	stage: {
		flexGrow: 1,
		minHeight: 200,
		padding: SPACING.lg,
		borderRadius: RADIUS.card,
		backgroundColor: colors.recessedBackground,
	},
	viewport: { flex: 1 },
	clipped: { overflow: "hidden" },
	magnified: { position: "absolute", width: "100%" },
	aboveStepper: { paddingBottom: 0 },
}));
