import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { type UseFormReturn, useForm, useFormState } from "react-hook-form";
import { useShowError } from "@/components/errors/useShowError";
import { type Extraction, FIELD_NAMES, type FieldValues } from "@/domain/extraction/Extraction";
import { createFormSchema, formatFieldValue } from "@/domain/extraction/fieldFormats";
import { saveReviewedExtraction } from "@/services/extraction/saveReviewedExtraction";
import { useServices } from "@/stores/ServicesContext";

type ExtractionFormState = Pick<UseFormReturn<FieldValues>, "control" | "setFocus"> & {
	/** As it was read, or as it was last saved. */
	extraction: Extraction;
	isDirty: boolean;
	readIsDirty: () => boolean;
	isSaving: boolean;
	/** Validates and stores the values, then calls onSaved. A failure is shown and keeps what was typed. */
	saveForm: (onSaved: () => void | Promise<void>) => void;
};

function formatValues({ type, fields }: Extraction): FieldValues {
	return Object.fromEntries(FIELD_NAMES[type].map((name) => [name, formatFieldValue(name, fields[name]?.value ?? "")]));
}

export function useExtractionForm(initialExtraction: Extraction): ExtractionFormState {
	const services = useServices();
	const showError = useShowError();
	const [extraction, setExtraction] = useState(initialExtraction);
	const { control, setFocus, getFieldState, handleSubmit, reset } = useForm<FieldValues>({
		defaultValues: formatValues(initialExtraction),
		resolver: zodResolver(createFormSchema(extraction.type)),
		mode: "onTouched",
	});
	const { isDirty, isSubmitting } = useFormState({ control });

	function saveForm(onSaved: () => void | Promise<void>): void {
		const submitForm = handleSubmit(async (values) => {
			const savedExtraction = await saveReviewedExtraction(services, extraction, values);
			setExtraction(savedExtraction);
			reset(formatValues(savedExtraction));
			await onSaved();
		});
		submitForm().catch(showError);
	}

	return {
		control,
		setFocus,
		extraction,
		isDirty,
		readIsDirty: () => FIELD_NAMES[extraction.type].some((name) => getFieldState(name).isDirty),
		isSaving: isSubmitting,
		saveForm,
	};
}
