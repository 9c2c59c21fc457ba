import type { ReactNode } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { LOGO_GEOMETRY } from "@/theme/logoGeometry";
import { useAppTheme } from "@/theme/ThemeProvider";

export function TrangLogo({ size }: { size: number }): ReactNode {
	const { colors } = useAppTheme();
	const { viewBox, brackets, page, textLines } = LOGO_GEOMETRY;
	return (
		<Svg width={size} height={size} viewBox={viewBox} fill="none" strokeLinecap="round">
			<Path {...brackets} stroke={colors.textPrimary} />
			<Rect {...page} fill={colors.primary} />
			<Path {...textLines} stroke={colors.onPrimary} />
		</Svg>
	);
}
