import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SPACING } from "@/theme/metrics";
import { Typography } from "./Typography";

type StatusMessageProps = {
	illustration: ReactNode;
	title: string;
	description: string;
	/** Buttons for the next step. */
	children?: ReactNode;
};

/** A centred empty, error or introductory state that fills the remaining space. */
export function StatusMessage({ illustration, title, description, children }: StatusMessageProps): ReactNode {
	return (
		<ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
			{illustration}
			<View style={styles.text}>
				<Typography variant="title" isCentered>
					{title}
				</Typography>
				<Typography color="textSecondary" isCentered>
					{description}
				</Typography>
			</View>
			<View style={styles.actions}>{children}</View>
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACING.xxl, padding: SPACING.xl },
	text: { maxWidth: 320, gap: SPACING.sm },
	actions: { width: "100%", maxWidth: 288, gap: SPACING.md },
});
