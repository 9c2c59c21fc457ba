import EyeOff from "lucide-react-native/icons/eye-off";
import KeyRound from "lucide-react-native/icons/key-round";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { Banner } from "@/components/ui/Banner";
import { RowCard } from "@/components/ui/Card";
import { StaticRow } from "@/components/ui/MenuRow";
import { Typography } from "@/components/ui/Typography";
import { SPACING } from "@/theme/metrics";
import { VaultIllustration } from "./VaultIllustration";

const BENEFITS = [
	["encrypted", ShieldCheck],
	["locked", KeyRound],
	["hidden", EyeOff],
] as const;

/** The button scrolls with the content, so on a small screen it cannot be reached without passing the warning. */
export function VaultIntroduction({ onStart }: { onStart: () => void }): ReactNode {
	const { t } = useTranslation();
	return (
		<ScrollView contentContainerStyle={styles.content}>
			<View style={styles.heading}>
				<VaultIllustration />
				<Typography variant="title" isCentered>
					{t("vault.introduction.title")}
				</Typography>
			</View>
			<RowCard>
				{BENEFITS.map(([name, icon]) => (
					<StaticRow
						key={name}
						icon={icon}
						tone="primary"
						label={t(`vault.introduction.${name}.label`)}
						description={t(`vault.introduction.${name}.description`)}
					/>
				))}
			</RowCard>
			<Banner tone="warning" message={t("vault.introduction.warning")} />
			<ActionButton label={t("vault.introduction.start")} onPress={onStart} />
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
	heading: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACING.lg, paddingBottom: SPACING.sm },
});
