import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useAppTheme } from "@/theme/ThemeProvider";

export function LoadingIndicator(): ReactNode {
	const { t } = useTranslation();
	const { colors } = useAppTheme();
	return <ActivityIndicator aria-label={t("common.loading")} color={colors.primary} style={{ flexGrow: 1 }} />;
}
