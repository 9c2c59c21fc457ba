import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { getErrorMessage } from "@/components/errors/getErrorMessage";
import { Swatch } from "@/components/signatures/SwatchPicker";
import { ActionButton } from "@/components/ui/ActionButton";
import { LabeledInput } from "@/components/ui/LabeledInput";
import {
	categoryColorSchema,
	categorySchema,
	type DocumentCategory,
	MAX_CATEGORY_NAME_LENGTH,
} from "@/domain/DocumentCategory";
import { useServices } from "@/stores/ServicesContext";
import { useAppTheme } from "@/theme/ThemeProvider";
import { CATEGORY_TONES } from "../categories";

type CategoryFormProps = { initialCategory: DocumentCategory; onSaved: (category: DocumentCategory) => void };

export function CategoryForm({ initialCategory, onSaved }: CategoryFormProps): ReactNode {
	const { t } = useTranslation();
	const { colors } = useAppTheme();
	const { categories } = useServices();
	const { control, handleSubmit, setError } = useForm({
		resolver: zodResolver(categorySchema),
		defaultValues: initialCategory,
	});
	const {
		field: nameField,
		fieldState: { error: nameError },
	} = useController({ control, name: "name" });
	const { field: colorField } = useController({ control, name: "color" });
	const submitForm = handleSubmit((category) =>
		categories.saveCategory(category).then(
			() => onSaved(category),
			(error) => setError("name", { type: "save", message: getErrorMessage(t, error) }),
		),
	);
	return (
		<>
			<LabeledInput
				autoFocus={initialCategory.name === ""}
				label={t("categories.name")}
				value={nameField.value}
				maxLength={MAX_CATEGORY_NAME_LENGTH}
				errorMessage={nameError && (nameError.type === "save" ? nameError.message : t("common.required"))}
				enterKeyHint="done"
				onChangeText={nameField.onChange}
				onSubmitEditing={() => submitForm()}
			/>
			<View role="radiogroup" aria-label={t("categories.color")} style={styles.swatches}>
				{categoryColorSchema.options.map((color) => (
					<Swatch
						key={color}
						label={t(`categories.colors.${color}`)}
						color={colors[CATEGORY_TONES[color]]}
						isSelected={color === colorField.value}
						onPress={() => colorField.onChange(color)}
					/>
				))}
			</View>
			<ActionButton label={t("common.save")} onPress={submitForm} />
		</>
	);
}

const styles = StyleSheet.create({ swatches: { flexDirection: "row", justifyContent: "space-between" } });
