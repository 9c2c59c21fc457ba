import { AppError } from "@/domain/AppError";
import type { ErrorCode } from "@/i18n/resources";

/** Failures that the input causes, so the same input always fails again. */
const INPUT_ERROR_CODES: readonly ErrorCode[] = [
	"cropFontMissing",
	"documentMissing",
	"exportFontMissing",
	"noTextRecognized",
	"pageOutOfRange",
	"pageRangeInvalid",
	"pageRangeReversed",
	"pdfCharactersUnsupported",
	"pdfDamaged",
	"pdfEncryptionUnsupported",
	"pdfPasswordTooLong",
	"redactionCoversMark",
	"redactionFontMissing",
	"redactionUnverified",
	"scanNotEditable",
	"sourcesTooLarge",
	"tooManyPages",
	"vaultFileDamaged",
];

/** Whether the operation that threw error can succeed with the same input. */
export function isRetryableError(error: unknown): boolean {
	return !(error instanceof AppError && INPUT_ERROR_CODES.includes(error.code));
}
