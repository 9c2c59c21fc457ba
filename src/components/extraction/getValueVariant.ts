import type { FieldName } from "@/domain/extraction/Extraction";
import { FIELD_FORMATS } from "@/domain/extraction/fieldFormats";

/** Numbers and codes are monospaced, so that they can be compared character by character. */
export function getValueVariant(name: FieldName): "input" | "number" {
	return ["text", "email", "website"].includes(FIELD_FORMATS[name]) ? "input" : "number";
}
