import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatModelState } from "@/components/translation/formatModelState";
import { useModelLabels } from "@/components/translation/useModelLabels";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { RoundButton } from "@/components/ui/RoundButton";
import { ThemedIcon } from "@/components/ui/ThemedIcon";
import { Touchable } from "@/components/ui/Touchable";
import { Typography } from "@/components/ui/Typography";
import { changeLanguage, LANGUAGES, type LanguagePair, swapLanguages } from "@/domain/translation/languages";
import { useTranslationModels } from "@/stores/translationHooks";
import { RADIUS, SPACING } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";

const STATE_COLORS = { absent: "textSecondary", downloading: "primary", ready: "success", failed: "error" } as const;

type LanguageBarProps = { pair: LanguagePair; isDisabled: boolean; onChange: (pair: LanguagePair) => void };

function LanguagePicker({
	side,
	pair,
	isDisabled,
	onChange,
}: LanguageBarProps & { side: keyof LanguagePair }): ReactNode {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	const model = useTranslationModels()[pair[side]];
	const getModelLabels = useModelLabels();
	const [isOpen, setIsOpen] = useState(false);
	const title = t(`translate.${side}`);
	const languageName = t(`translate.languages.${pair[side]}`);
	const stateLabel = formatModelState(t, model);
	return (
		<>
			<Touchable
				aria-label={`${title} ${languageName}, ${stateLabel}`}
				disabled={isDisabled}
				onPress={() => setIsOpen(true)}
				style={styles.picker}
			>
				<Typography variant="labelStrong" isCentered>
					{languageName}
				</Typography>
				<View style={styles.state}>
					<Typography variant="iconLabel" color={STATE_COLORS[model.state]} isCentered style={styles.stateLabel}>
						{stateLabel}
					</Typography>
					<ThemedIcon icon={ChevronDown} color="textSecondary" size="small" />
				</View>
			</Touchable>
			{isOpen && (
				<OptionSheet
					title={title}
					options={LANGUAGES.map((language) => ({ value: language, ...getModelLabels(language) }))}
					value={pair[side]}
					onChange={(language) => onChange(changeLanguage(pair, side, language))}
					onClose={() => setIsOpen(false)}
				/>
			)}
		</>
	);
}

export function LanguageBar(props: LanguageBarProps): ReactNode {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	return (
		<View style={styles.bar}>
			<LanguagePicker side="from" {...props} />
			<RoundButton
				variant="plain"
				icon={ArrowLeftRight}
				label={t("translate.swap")}
				isDisabled={props.isDisabled}
				onPress={() => props.onChange(swapLanguages(props.pair))}
			/>
			<LanguagePicker side="to" {...props} />
		</View>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	bar: { flexDirection: "row", alignItems: "center", paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
	state: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: SPACING.xs },
	stateLabel: { flexShrink: 1 },
	picker: {
		flex: 1,
		alignSelf: "stretch",
		justifyContent: "center",
		minHeight: 56,
		paddingHorizontal: SPACING.xs,
		paddingVertical: SPACING.sm,
		borderRadius: RADIUS.control,
		borderWidth: 1,
		borderColor: colors.outline,
		backgroundColor: colors.cardBackground,
	},
}));
