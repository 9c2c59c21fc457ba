import type { ParseKeys, TFunction } from "i18next";
import { fitTitle } from "@/domain/fitTitle";
import { formatLocalizedText } from "@/i18n/LocalizedText";

/** Returns the title of a tool's result. values.title is the title of its source. */
export function formatResultTitle(t: TFunction, key: ParseKeys, values: { title: string; pages?: string }): string {
	return fitTitle(values.title, (title) => formatLocalizedText(t, { key, values: { ...values, title } }));
}
