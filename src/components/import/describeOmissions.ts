import type { TFunction } from "i18next";
import type { Omission } from "@/domain/sandbox/officeMethods";
import type { LocalizedText } from "@/i18n/LocalizedText";

/** omissions must not be empty. */
export function describeOmissions(t: TFunction, omissions: readonly Omission[]): LocalizedText {
	const items = omissions.map((omission) => t(`conversion.omissions.${omission}`)).join(", ");
	return { key: "conversion.omitted", values: { items } };
}
