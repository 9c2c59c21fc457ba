import { BottomSheetTextInput, useBottomSheetInternal } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { RADIUS, SPACING } from "@/theme/metrics";
import { useAppTheme } from "@/theme/ThemeProvider";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";
import { TEXT_STYLES } from "@/theme/typography";
import { Typography } from "./Typography";
import { useAnnouncement } from "./useAnnouncement";

export type LabeledInputProps = Omit<TextInputProps, "style"> & {
	label: string;
	hint?: string;
	errorMessage?: string;
	/** A control inside the field, at its trailing edge. */
	accessory?: ReactNode;
};

export function LabeledInput({ label, hint, errorMessage, accessory, ...inputProps }: LabeledInputProps): ReactNode {
	const { colors } = useAppTheme();
	const styles = useThemedStyles(themedStyles);
	// A sheet moves above the keyboard only for its own input component.
	const Input = useBottomSheetInternal(true) ? BottomSheetTextInput : TextInput;
	const hasError = errorMessage !== undefined;
	useAnnouncement(errorMessage);
	return (
		<View style={styles.container}>
			<Typography variant="captionStrong" color="textSecondary" style={styles.caption}>
				{label}
			</Typography>
			<View style={[styles.field, hasError && styles.invalidField]}>
				<Input
					aria-label={label}
					placeholderTextColor={colors.textSecondary}
					cursorColor={colors.primary}
					style={styles.input}
					{...inputProps}
				/>
				{accessory}
			</View>
			{(hasError || hint !== undefined) && (
				<Typography
					role={hasError ? "alert" : undefined}
					variant="caption"
					color={hasError ? "error" : "textSecondary"}
					style={styles.caption}
				>
					{errorMessage ?? hint}
				</Typography>
			)}
		</View>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	container: { gap: SPACING.xs },
	caption: { paddingHorizontal: SPACING.xs },
	field: {
		flexDirection: "row",
		alignItems: "center",
		borderRadius: RADIUS.control,
		borderWidth: 1,
		borderColor: colors.outline,
		backgroundColor: colors.cardBackground,
	},
	invalidField: { borderColor: colors.error },
	input: {
		...TEXT_STYLES.input,
		flex: 1,
		minWidth: 0,
		minHeight: 52,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.md,
		color: colors.textPrimary,
	},
}));
