import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/theme/metrics";
import { Typography } from "./Typography";

type ScreenHeadingProps = { title: string; metadata?: string; description?: string };

export function ScreenHeading({ title, metadata, description }: ScreenHeadingProps): ReactNode {
	return (
		<View style={styles.heading}>
			{metadata !== undefined && (
				<Typography variant="metadata" color="textSecondary">
					{metadata}
				</Typography>
			)}
			<Typography variant="title">{title}</Typography>
			{description !== undefined && <Typography color="textSecondary">{description}</Typography>}
		</View>
	);
}

const styles = StyleSheet.create({ heading: { flexShrink: 1, gap: SPACING.xs, paddingHorizontal: SPACING.xs } });
