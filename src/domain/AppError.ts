import type { ErrorCode } from "@/i18n/resources";

type ErrorDetails = {
	/** Interpolated into the localized message. */
	values?: Record<string, string | number>;
	cause?: unknown;
};

/** An expected failure. The UI shows the localized text for code; message is for developers. */
export class AppError extends Error {
	readonly code: ErrorCode;
	readonly values: Record<string, string | number>;

	constructor(code: ErrorCode, message: string, { values = {}, cause }: ErrorDetails = {}) {
		super(message, { cause });
		this.name = "AppError";
		this.code = code;
		this.values = values;
	}
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is AppError {
	return error instanceof AppError && error.code === code;
}
