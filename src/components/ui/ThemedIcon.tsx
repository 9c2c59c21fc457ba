import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import type { ColorName } from "@/theme/colors";
import { ICON_SIZE } from "@/theme/metrics";
import { useAppTheme } from "@/theme/ThemeProvider";

/** The default export of a module in lucide-react-native/icons. */
export type IconComponent = LucideIcon;

type ThemedIconProps = { icon: IconComponent; color?: ColorName; size?: keyof typeof ICON_SIZE };

export function ThemedIcon({ icon: Icon, color = "textPrimary", size = "medium" }: ThemedIconProps): ReactNode {
	const { colors } = useAppTheme();
	return <Icon color={colors[color]} size={ICON_SIZE[size]} strokeWidth={1.75} style={{ flexShrink: 0 }} />;
}
