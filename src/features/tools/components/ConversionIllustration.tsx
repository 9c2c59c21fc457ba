import ArrowRight from "lucide-react-native/icons/arrow-right";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { ThemedIcon } from "@/components/ui/ThemedIcon";
import { Typography } from "@/components/ui/Typography";
import { PAPER_COLOR, THEME_COLORS, type ToneName } from "@/theme/colors";
import { RADIUS, SPACING } from "@/theme/metrics";
import { useAppTheme } from "@/theme/ThemeProvider";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";

const PAGE_SIZE = { width: 104, height: 136 };

/** accentPath is filled and linePath is stroked. */
const DRAWINGS = {
	word: {
		extension: "DOCX",
		tone: "primary",
		accentPath: "M14 17h42v6H14z",
		linePath: "M15 38h74M15 50h66M15 62h74M15 74h44M15 92h74M15 104h58",
	},
	excel: {
		extension: "XLSX",
		tone: "success",
		accentPath: "M13 17h78v16H13z",
		linePath: "M14.5 32v76h75V32M15 51h74M15 70h74M15 89h74M46 32v76M68 32v76",
	},
	powerPoint: {
		extension: "PPTX",
		tone: "warning",
		accentPath: "M26 52h12v16H26zM46 42h12v26H46zM66 30h12v38H66z",
		linePath: "M15 19h74v58H15zM15 92h74M15 104h48",
	},
	photos: {
		extension: "JPG",
		tone: "teal",
		accentPath: "M22 100l22-40 14 24 8-11 16 27zM60 41a9 9 0 1 0 18 0a9 9 0 1 0-18 0z",
		linePath: "M15 19h74v88H15z",
	},
} as const;

export type ConversionSource = keyof typeof DRAWINGS;

type LabeledPageProps = { source: ConversionSource; extension: string; tone: ToneName; rotate: string };

function LabeledPage({ source, extension, tone, rotate }: LabeledPageProps): ReactNode {
	const { colors } = useAppTheme();
	const styles = useThemedStyles(themedStyles);
	const drawing = DRAWINGS[source];
	return (
		<View style={[styles.page, { transform: [{ rotate }] }]}>
			<Svg {...PAGE_SIZE} strokeLinecap="round" strokeLinejoin="round">
				<Path d={drawing.linePath} fill="none" stroke={THEME_COLORS.light.outline} strokeWidth={3} />
				<Path d={drawing.accentPath} fill={THEME_COLORS.light[drawing.tone]} />
			</Svg>
			<View style={[styles.label, { backgroundColor: colors[`${tone}Container`] }]}>
				<Typography variant="metadata" color={tone}>
					{extension}
				</Typography>
			</View>
		</View>
	);
}

/** The same page twice, labelled with the source format and with PDF. */
export function ConversionIllustration({ source }: { source: ConversionSource }): ReactNode {
	const styles = useThemedStyles(themedStyles);
	const { extension, tone } = DRAWINGS[source];
	return (
		<View aria-hidden style={styles.row}>
			<LabeledPage source={source} extension={extension} tone={tone} rotate="-5deg" />
			<ThemedIcon icon={ArrowRight} color="textSecondary" size="large" />
			<LabeledPage source={source} extension="PDF" tone="error" rotate="5deg" />
		</View>
	);
}

const themedStyles = defineStyles(({ shadows }) => ({
	row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.lg },
	page: { alignItems: "center", borderRadius: RADIUS.page, backgroundColor: PAPER_COLOR, boxShadow: shadows.low },
	label: {
		position: "absolute",
		bottom: -SPACING.md,
		paddingHorizontal: SPACING.md,
		paddingVertical: SPACING.xs,
		borderRadius: RADIUS.full,
	},
}));
