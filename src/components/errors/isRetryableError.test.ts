import { AppError } from "@/domain/AppError";
import { isRetryableError } from "./isRetryableError";

test("a damaged PDF is not retryable", () => {
	expect(isRetryableError(new AppError("pdfDamaged", "The trailer is missing"))).toBe(false);
});

test("low storage is retryable", () => {
	expect(isRetryableError(new AppError("lowStorage", "freeBytes is 0"))).toBe(true);
});

test("an unexpected error is retryable", () => {
	expect(isRetryableError(new Error("EIO"))).toBe(true);
});
