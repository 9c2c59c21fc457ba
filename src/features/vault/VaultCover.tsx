import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconBadge } from "@/components/ui/IconBadge";
import { Typography } from "@/components/ui/Typography";
import { useLifecycleState } from "@/platform/PlatformContext";
import { useVaultStore } from "@/stores/vaultHooks";
import { SPACING } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";

/** Hides an unlocked vault while the app is inactive, as it is in the iOS app switcher. Render it above the sheets. */
export function VaultCover(): ReactNode {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	const isUnlocked = useVaultStore((state) => state.session !== null);
	const isActive = useLifecycleState() === "active";
	if (!isUnlocked || isActive) return null;
	return (
		<View style={[StyleSheet.absoluteFill, styles.cover]}>
			<IconBadge icon={ShieldCheck} tone="primary" size="display" />
			<Typography variant="title">{t("vault.hidden")}</Typography>
		</View>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	cover: { alignItems: "center", justifyContent: "center", gap: SPACING.md, backgroundColor: colors.background },
}));
