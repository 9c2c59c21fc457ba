import type { TFunction } from "i18next";
import { AppError } from "@/domain/AppError";

/** Returns the localized message for error. */
export function getErrorMessage(t: TFunction, error: unknown): string {
	return error instanceof AppError ? t(`errors.${error.code}`, { replace: error.values }) : t("errors.unexpected");
}
