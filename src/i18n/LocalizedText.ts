import type { ParseKeys, TFunction } from "i18next";

/** A message that is translated when it is shown, so it can be a route parameter. */
export type LocalizedText = { key: ParseKeys; values?: Record<string, string | number> };

export function formatLocalizedText(t: TFunction, { key, values }: LocalizedText): string {
	return t(key, { ...values, defaultValue: key });
}
