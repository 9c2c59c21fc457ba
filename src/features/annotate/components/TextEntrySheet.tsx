import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "@/components/errors/getErrorMessage";
import { ActionButton } from "@/components/ui/ActionButton";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { LabeledInput } from "@/components/ui/LabeledInput";
import { ModalSheet } from "@/components/ui/ModalSheet";
import type { TextEntry } from "../hooks/useTextMarks";

const MAX_TEXT_LENGTH = 2000;
const VISIBLE_LINE_COUNT = 3;

type TextEntryProps = {
	entry: TextEntry;
	onSave: (entry: TextEntry, text: string) => Promise<void>;
	onClose: () => void;
};

/** Holds the text inside the sheet's portal, where a keystroke updates the input synchronously. */
function TextEntryForm({ entry, onSave, onEdit, onClose }: TextEntryProps & { onEdit: () => void }): ReactNode {
	const { t } = useTranslation();
	const [text, setText] = useState(entry.original?.payload.text ?? "");
	const { mutate, error, isPending } = useMutation({ mutationFn: () => onSave(entry, text.trim()) });
	return (
		<>
			<LabeledInput
				autoFocus
				multiline
				numberOfLines={VISIBLE_LINE_COUNT}
				textAlignVertical="top"
				label={t("annotate.content")}
				value={text}
				maxLength={MAX_TEXT_LENGTH}
				errorMessage={error ? getErrorMessage(t, error) : undefined}
				onChangeText={(newText) => {
					setText(newText);
					onEdit();
				}}
			/>
			<ButtonRow>
				<ActionButton variant="outlined" label={t("common.cancel")} onPress={onClose} />
				<ActionButton
					label={t("common.done")}
					isDisabled={text.trim() === ""}
					isLoading={isPending}
					onPress={() => mutate()}
				/>
			</ButtonRow>
		</>
	);
}

/** After the first keystroke only its buttons close it, so a stray swipe loses no text. */
export function TextEntrySheet(props: TextEntryProps): ReactNode {
	const { t } = useTranslation();
	const [isEdited, setIsEdited] = useState(false);
	return (
		<ModalSheet title={t(`annotate.kinds.${props.entry.kind}`)} onClose={isEdited ? undefined : props.onClose}>
			<TextEntryForm {...props} onEdit={() => setIsEdited(true)} />
		</ModalSheet>
	);
}
