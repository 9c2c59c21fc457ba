import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import type { ColorName } from "@/theme/colors";
import { useAppTheme } from "@/theme/ThemeProvider";
import { TEXT_STYLES, type TextVariant } from "@/theme/typography";

type TypographyProps = TextProps & { variant?: TextVariant; color?: ColorName; isCentered?: boolean };

const HEADING_VARIANTS: TextVariant[] = ["display", "title", "heading"];

export function Typography({
	variant = "body",
	color = "textPrimary",
	isCentered = false,
	style,
	...textProps
}: TypographyProps): ReactNode {
	const { colors } = useAppTheme();
	return (
		<Text
			role={HEADING_VARIANTS.includes(variant) ? "heading" : undefined}
			style={[TEXT_STYLES[variant], { color: colors[color] }, isCentered && { textAlign: "center" }, style]}
			{...textProps}
		/>
	);
}
