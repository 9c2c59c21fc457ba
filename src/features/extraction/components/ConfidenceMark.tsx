import CircleCheck from "lucide-react-native/icons/circle-check";
import Pencil from "lucide-react-native/icons/pencil";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ThemedIcon } from "@/components/ui/ThemedIcon";
import { Typography } from "@/components/ui/Typography";
import { SPACING } from "@/theme/metrics";

const MARKS = {
	confident: { icon: CircleCheck, color: "success" },
	reviewed: { icon: CircleCheck, color: "success" },
	edited: { icon: Pencil, color: "primary" },
	uncertain: { icon: TriangleAlert, color: "warning", size: "small" },
} as const;

export type MarkName = keyof typeof MARKS;

export function ConfidenceMark({ name }: { name: MarkName }): ReactNode {
	const { t } = useTranslation();
	const label = t(`extraction.marks.${name}`);
	return (
		<View accessible role="img" aria-label={label} style={styles.mark}>
			<ThemedIcon {...MARKS[name]} />
			{name === "uncertain" && (
				<Typography variant="captionStrong" color="warning">
					{label}
				</Typography>
			)}
		</View>
	);
}

const styles = StyleSheet.create({ mark: { flexDirection: "row", alignItems: "center", gap: SPACING.xs } });
