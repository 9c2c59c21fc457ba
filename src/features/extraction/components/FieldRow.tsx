import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Pressable, TextInput, View } from "react-native";
import { getValueVariant } from "@/components/extraction/getValueVariant";
import { Typography } from "@/components/ui/Typography";
import type { Page } from "@/domain/document";
import {
	type Extraction,
	type FieldName,
	type FieldValues,
	MISSING_FIELD,
	needsReview,
} from "@/domain/extraction/Extraction";
import { FIELD_FORMATS, MAX_FIELD_LENGTH } from "@/domain/extraction/fieldFormats";
import { isValidTaxCode, normalizeTaxCode } from "@/domain/extraction/identifiers";
import { SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { useAppTheme } from "@/theme/ThemeProvider";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";
import { TEXT_STYLES } from "@/theme/typography";
import { KEYBOARD_PROPS } from "../keyboardProps";
import { ConfidenceMark, type MarkName } from "./ConfidenceMark";
import { FieldCrop } from "./FieldCrop";

type FieldRowProps = {
	name: FieldName;
	extraction: Extraction;
	pages: readonly Page[];
	control: Control<FieldValues>;
	/** Shown after an amount. */
	currencySymbol: string;
	isActive: boolean;
	onFocus: () => void;
	onPressLabel: () => void;
};

export function FieldRow({
	name,
	extraction,
	pages,
	control,
	currencySymbol,
	isActive,
	onFocus,
	onPressLabel,
}: FieldRowProps): ReactNode {
	const { t } = useTranslation();
	const { colors } = useAppTheme();
	const styles = useThemedStyles(themedStyles);
	const {
		field: { ref, value = "", onChange, onBlur },
		fieldState: { isDirty, invalid },
	} = useController({ name, control });
	const field = extraction.fields[name] ?? MISSING_FIELD;
	const format = FIELD_FORMATS[name];
	const label = t(`extraction.fields.${name}`);
	const validLabelColor = isActive ? "primary" : "textSecondary";
	const isUncertain = needsReview(field) && !isDirty;
	const page = field.region && pages[field.region.pageIndex];
	const taxCode = format === "taxCode" ? normalizeTaxCode(value) : null;

	function getMarkName(): MarkName {
		if (isDirty) return "edited";
		if (isUncertain) return "uncertain";
		return extraction.status === "reviewed" ? "reviewed" : "confident";
	}

	return (
		<View style={[styles.row, isUncertain && styles.uncertainRow, invalid && styles.invalidRow]}>
			<Pressable accessible={false} tabIndex={-1} onPress={onPressLabel} style={styles.field}>
				<View style={styles.text}>
					<Typography aria-hidden variant="caption" color={invalid ? "error" : validLabelColor}>
						{label}
					</Typography>
					<View>
						{format === "money" && /\d$/.test(value) && (
							<Typography aria-hidden variant="number" numberOfLines={1} style={styles.unit}>
								{/* In a monospaced font, one space per character puts the unit after the value. */}
								{"\u00a0".repeat(value.length + 1) + currencySymbol}
							</Typography>
						)}
						<TextInput
							ref={ref}
							aria-label={label}
							value={value}
							onChangeText={onChange}
							onFocus={onFocus}
							onBlur={onBlur}
							placeholder={t(isUncertain ? "extraction.notFound" : "extraction.none")}
							placeholderTextColor={colors.textSecondary}
							cursorColor={colors.primary}
							maxLength={MAX_FIELD_LENGTH}
							autoCorrect={false}
							autoComplete="off"
							returnKeyType="done"
							style={[TEXT_STYLES[getValueVariant(name)], styles.input]}
							{...KEYBOARD_PROPS[format]}
						/>
					</View>
				</View>
				{(value !== "" || isUncertain) && !invalid && <ConfidenceMark name={getMarkName()} />}
			</Pressable>
			{invalid && (
				<Typography role="alert" variant="caption" color="error">
					{t(`extraction.invalid.${format}`)}
				</Typography>
			)}
			{(needsReview(field) || isActive) && field.region && page && (
				<FieldCrop label={label} page={page} box={field.region.box} canWrap={format === "text"} />
			)}
			{taxCode !== null && !isValidTaxCode(taxCode) && (
				<Typography variant="caption" color="warning">
					{t("extraction.failedCheckDigit")}
				</Typography>
			)}
		</View>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
	uncertainRow: { backgroundColor: colors.warningContainer },
	invalidRow: { backgroundColor: colors.errorContainer },
	field: { minHeight: TOUCH_TARGET_SIZE, flexDirection: "row", alignItems: "center", gap: SPACING.sm },
	text: { flex: 1, gap: 2 },
	input: { padding: 0, color: colors.textPrimary },
	unit: { position: "absolute", color: colors.textSecondary },
}));
