import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/ui/ActionButton";
import { LabeledInput } from "@/components/ui/LabeledInput";
import { ModalSheet } from "@/components/ui/ModalSheet";

type GoToPageProps = { pageCount: number; onSelect: (pageIndex: number) => void; onClose: () => void };

function PageNumberForm({ pageCount, onSelect, onClose }: GoToPageProps): ReactNode {
	const { t } = useTranslation();
	const [text, setText] = useState("");
	const [isSubmitted, setIsSubmitted] = useState(false);
	const pageNumber = Number(text);
	const isValid = Number.isInteger(pageNumber) && pageNumber >= 1 && pageNumber <= pageCount;
	const hint = t("document.pageNumberHint", { pageCount });
	function submitPageNumber(): void {
		setIsSubmitted(true);
		if (!isValid) return;
		onClose();
		onSelect(pageNumber - 1);
	}
	return (
		<>
			<LabeledInput
				autoFocus
				inputMode="numeric"
				label={t("document.pageNumberLabel")}
				hint={hint}
				errorMessage={isSubmitted && !isValid ? hint : undefined}
				value={text}
				onChangeText={setText}
				onSubmitEditing={submitPageNumber}
			/>
			<ActionButton label={t("document.goToPage")} onPress={submitPageNumber} />
		</>
	);
}

export function GoToPageSheet(props: GoToPageProps): ReactNode {
	const { t } = useTranslation();
	return (
		<ModalSheet title={t("document.goToPage")} onClose={props.onClose}>
			<PageNumberForm {...props} />
		</ModalSheet>
	);
}
