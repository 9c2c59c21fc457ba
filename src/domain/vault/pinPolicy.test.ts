import { getLockoutDurationMs, isValidPin } from "./pinPolicy";

test.each([
	[4, 0],
	[5, 30_000],
	[6, 0],
	[10, 60_000],
	[15, 120_000],
])("%i wrong PINs start a lockout of %i ms", (failedAttemptCount, expectedMs) => {
	expect(getLockoutDurationMs(failedAttemptCount)).toBe(expectedMs);
});

test.each(["12345", "1234567", "12345a", "12345\n"])("%j is not a valid PIN", (pin) => {
	expect(isValidPin(pin)).toBe(false);
});
