import { type ReactNode, useState } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { RowCard } from "@/components/ui/Card";
import type { Page } from "@/domain/document";
import { type Extraction, FIELD_NAMES, type FieldName, type FieldValues } from "@/domain/extraction/Extraction";
import { getCurrencySymbol, normalizeFieldValue } from "@/domain/extraction/fieldFormats";
import { SPACING } from "@/theme/metrics";
import { ArithmeticNotice } from "./ArithmeticNotice";
import { DuplicateNotice } from "./DuplicateNotice";
import { FieldRow } from "./FieldRow";

/** An invoice's first card ends at its total, so that the arithmetic check follows the figures. */
const MAIN_INVOICE_FIELD_COUNT = FIELD_NAMES.invoice.indexOf("total") + 1;

type FieldCardsProps = Pick<UseFormReturn<FieldValues>, "control" | "setFocus"> & {
	extraction: Extraction;
	pages: readonly Page[];
};

/** The editable fields, with the warnings that follow what is typed. */
export function FieldCards({ extraction, pages, control, setFocus }: FieldCardsProps): ReactNode {
	// A field stays active after it loses focus, so that the control being pressed does not move.
	const [activeName, setActiveName] = useState<FieldName | null>(null);
	const typedValues = useWatch({ control });
	const names = FIELD_NAMES[extraction.type];
	const values: FieldValues = Object.fromEntries(
		names.map((name) => [name, normalizeFieldValue(name, typedValues[name] ?? "") ?? ""]),
	);
	const rows = names.map((name) => (
		<FieldRow
			key={name}
			name={name}
			extraction={extraction}
			pages={pages}
			control={control}
			currencySymbol={getCurrencySymbol(values.currency ?? "")}
			isActive={name === activeName}
			onFocus={() => setActiveName(name)}
			onPressLabel={() => setFocus(name)}
		/>
	));
	if (extraction.type !== "invoice") return <RowCard>{rows}</RowCard>;
	return (
		<View style={styles.cards}>
			<DuplicateNotice documentId={extraction.documentId} values={values} />
			<RowCard>{rows.slice(0, MAIN_INVOICE_FIELD_COUNT)}</RowCard>
			<ArithmeticNotice values={values} />
			<RowCard>{rows.slice(MAIN_INVOICE_FIELD_COUNT)}</RowCard>
		</View>
	);
}

const styles = StyleSheet.create({ cards: { gap: SPACING.md } });
