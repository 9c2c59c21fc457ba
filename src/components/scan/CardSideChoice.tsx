import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";
import { FilterChip } from "@/components/ui/FilterChip";
import { FADE_IN } from "@/theme/animations";
import { SPACING } from "@/theme/metrics";
import type { CardChoice } from "./useCaptureSession";

type CardSideChoiceProps = { choice: CardChoice | null; onChange: (choice: CardChoice) => void };

export function CardSideChoice({ choice, onChange }: CardSideChoiceProps): ReactNode {
	const { t } = useTranslation();
	return (
		<Animated.View role="radiogroup" entering={FADE_IN} style={styles.row}>
			<FilterChip label={t("scan.backSide")} isSelected={choice === "backSide"} onPress={() => onChange("backSide")} />
			<FilterChip label={t("scan.nextCard")} isSelected={choice === "nextCard"} onPress={() => onChange("nextCard")} />
		</Animated.View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: SPACING.sm },
});
