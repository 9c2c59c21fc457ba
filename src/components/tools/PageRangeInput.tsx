import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "@/components/errors/getErrorMessage";
import { LabeledInput, type LabeledInputProps } from "@/components/ui/LabeledInput";
import { parsePageRanges } from "@/domain/pageRanges";

type PageRangeInputProps = LabeledInputProps & { value: string; pageCount: number };

/** A field for page ranges that explains why its value cannot be parsed. */
export function PageRangeInput({ pageCount, errorMessage, ...inputProps }: PageRangeInputProps): ReactNode {
	const { t } = useTranslation();
	const { error } = parsePageRanges(inputProps.value, pageCount);
	return (
		<LabeledInput
			placeholder={t("tools.pages.placeholder")}
			keyboardType="numbers-and-punctuation"
			autoCapitalize="none"
			autoCorrect={false}
			enterKeyHint="done"
			errorMessage={error ? getErrorMessage(t, error) : errorMessage}
			{...inputProps}
		/>
	);
}
