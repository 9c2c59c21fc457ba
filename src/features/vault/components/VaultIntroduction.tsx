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
import { useLayoutSize } from "@/components/ui/useLayoutSize";
import { SPACING } from "@/theme/metrics";
import { VaultIllustration } from "./VaultIllustration";

const MIN_ILLUSTRATED_HEIGHT_DP = 620;
const BENEFITS = [
	["encrypted", ShieldCheck],
	["locked", KeyRound],
	["hidden", EyeOff],
] as const;

/** The warning and the button do not scroll, so both are visible on a small screen. */
export function VaultIntroduction({ onStart }: { onStart: () => void }): ReactNode {
	const { t } = useTranslation();
	const [size, handleLayout] = useLayoutSize();
	const isIllustrated = size === null || size.height >= MIN_ILLUSTRATED_HEIGHT_DP;
	return (
		<View onLayout={handleLayout} style={styles.introduction}>
			<ScrollView contentContainerStyle={styles.content}>
				<View style={styles.heading}>
					{isIllustrated && <VaultIllustration />}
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
			</ScrollView>
			<View style={styles.footer}>
				<Banner tone="warning" message={t("vault.introduction.warning")} />
				<ActionButton label={t("vault.introduction.start")} onPress={onStart} />
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	introduction: { flex: 1 },
	content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingBottom: 0 },
	footer: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.md },
	heading: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACING.lg, paddingBottom: SPACING.sm },
});
