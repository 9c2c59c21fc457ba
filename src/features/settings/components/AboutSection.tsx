import Scale from "lucide-react-native/icons/scale";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppNavigation } from "@/components/navigation/routes";
import { RowCard } from "@/components/ui/Card";
import { LabeledSection } from "@/components/ui/LabeledSection";
import { MenuRow } from "@/components/ui/MenuRow";
import { TrangLogo } from "@/components/ui/TrangLogo";
import { Typography } from "@/components/ui/Typography";
import { usePlatform } from "@/platform/PlatformContext";
import { SPACING } from "@/theme/metrics";

export function AboutSection(): ReactNode {
	const { t } = useTranslation();
	const { appInfo } = usePlatform();
	const navigation = useAppNavigation();
	return (
		<LabeledSection label={t("settings.about")}>
			<RowCard>
				<MenuRow
					icon={ShieldCheck}
					label={t("settings.privacy.title")}
					hasChevron
					onPress={() => navigation.navigate("Privacy")}
				/>
				<MenuRow icon={Scale} label={t("licenses.title")} hasChevron onPress={() => navigation.navigate("Licenses")} />
			</RowCard>
			<View style={styles.footer}>
				<TrangLogo size={44} />
				<Typography variant="button">{t("settings.appName")}</Typography>
				<Typography variant="metadata" color="textSecondary">
					{t("settings.version", { version: appInfo.version })}
				</Typography>
				<Typography variant="caption" color="textSecondary" isCentered>
					{t("settings.tagline")}
				</Typography>
			</View>
		</LabeledSection>
	);
}

const styles = StyleSheet.create({ footer: { alignItems: "center", gap: SPACING.xs, paddingTop: SPACING.xxl } });
