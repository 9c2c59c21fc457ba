import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "./ActionButton";
import { LabeledInput } from "./LabeledInput";
import { ModalSheet } from "./ModalSheet";

type TextPromptFormProps = {
	label: string;
	initialValue: string;
	maxLength: number;
	/** Receives trimmed, non-empty text. The caller closes the sheet on success, so a failure keeps the text. */
	onSubmit: (text: string) => void;
};

/** Holds the text inside the sheet's portal, where a keystroke updates the input synchronously. */
function TextPromptForm({ label, initialValue, maxLength, onSubmit }: TextPromptFormProps): ReactNode {
	const { t } = useTranslation();
	const [text, setText] = useState(initialValue);
	const [isSubmitted, setIsSubmitted] = useState(false);
	const isEmpty = text.trim() === "";
	function submitText(): void {
		setIsSubmitted(true);
		if (!isEmpty) onSubmit(text.trim());
	}
	return (
		<>
			<LabeledInput
				autoFocus
				selectTextOnFocus
				label={label}
				value={text}
				maxLength={maxLength}
				errorMessage={isSubmitted && isEmpty ? t("common.required") : undefined}
				enterKeyHint="done"
				onChangeText={setText}
				onSubmitEditing={submitText}
			/>
			<ActionButton label={t("common.save")} onPress={submitText} />
		</>
	);
}

export function TextPromptSheet({
	title,
	onClose,
	...formProps
}: TextPromptFormProps & { title: string; onClose: () => void }): ReactNode {
	return (
		<ModalSheet title={title} onClose={onClose}>
			<TextPromptForm {...formProps} />
		</ModalSheet>
	);
}
