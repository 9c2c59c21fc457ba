import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, type TextInputProps, View } from "react-native";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { useAppTheme } from "@/theme/ThemeProvider";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";
import { TEXT_STYLES } from "@/theme/typography";
import { RoundButton } from "./RoundButton";
import { ThemedIcon } from "./ThemedIcon";

type SearchInputProps = Pick<TextInputProps, "autoFocus" | "onSubmitEditing" | "onFocus"> & {
	value: string;
	onChangeText: (text: string) => void;
	placeholder: string;
};

export function SearchInput(props: SearchInputProps): ReactNode {
	const { t } = useTranslation();
	const { colors } = useAppTheme();
	const styles = useThemedStyles(themedStyles);
	return (
		<View style={styles.field}>
			<ThemedIcon icon={Search} color="textSecondary" />
			<TextInput
				role="searchbox"
				aria-label={props.placeholder}
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="search"
				placeholderTextColor={colors.textSecondary}
				cursorColor={colors.primary}
				style={[styles.input, props.value !== "" && styles.clearableInput]}
				{...props}
			/>
			{props.value !== "" && (
				<RoundButton variant="plain" icon={X} label={t("common.clear")} onPress={() => props.onChangeText("")} />
			)}
		</View>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	field: {
		alignSelf: "stretch",
		flexDirection: "row",
		alignItems: "center",
		paddingLeft: SPACING.lg,
		borderRadius: RADIUS.full,
		borderWidth: 1,
		borderColor: colors.outline,
		backgroundColor: colors.cardBackground,
	},
	input: {
		...TEXT_STYLES.input,
		flex: 1,
		minWidth: 0,
		minHeight: TOUCH_TARGET_SIZE,
		paddingLeft: SPACING.md,
		paddingRight: SPACING.md,
		color: colors.textPrimary,
	},
	clearableInput: { paddingRight: 0 },
}));
