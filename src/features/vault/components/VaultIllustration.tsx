import type { ReactNode } from "react";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { PAPER_COLOR, THEME_COLORS } from "@/theme/colors";
import { useAppTheme } from "@/theme/ThemeProvider";

const PAPER_COLORS = THEME_COLORS.light;
const SHIELD_PATH = "M120 62c10 8 22 12 36 12v36c0 24-16 38-36 46-20-8-36-22-36-46V74c14 0 26-4 36-12z";

/** A page and an identity card behind a shield. */
export function VaultIllustration(): ReactNode {
	const { colors } = useAppTheme();
	return (
		<Svg width={240} height={164} fill="none" strokeLinecap="round" strokeLinejoin="round">
			<G transform="rotate(-9 72 72)">
				<Rect x={26} y={10} width={94} height={124} rx={6} fill={PAPER_COLOR} stroke={PAPER_COLORS.outline} />
				<Path d="M40 29h34" stroke={PAPER_COLORS.disabled} strokeWidth={5} />
				<Path d="M40 45h66M40 58h58M40 71h64M40 84h40M40 97h52" stroke={PAPER_COLORS.outline} strokeWidth={4} />
			</G>
			<G transform="rotate(9 166 72)">
				<Rect x={106} y={32} width={122} height={78} rx={9} fill={PAPER_COLOR} stroke={PAPER_COLORS.outline} />
				<Rect x={184} y={44} width={32} height={40} rx={5} fill={PAPER_COLORS.recessedBackground} />
				<Circle cx={200} cy={59} r={7} fill={PAPER_COLORS.disabled} />
				<Path d="M188 82a12 12 0 0 1 24 0v2h-24z" fill={PAPER_COLORS.disabled} />
				<Path d="M120 49h50M120 62h42M120 75h50M150 96h64" stroke={PAPER_COLORS.outline} strokeWidth={4} />
			</G>
			<Path d={SHIELD_PATH} stroke={colors.background} strokeWidth={14} />
			<Path d={SHIELD_PATH} fill={colors.primary} stroke={colors.primary} strokeWidth={4} />
			<Path d="M106 109l10 10 19-20" stroke={colors.onPrimary} strokeWidth={6} />
		</Svg>
	);
}
