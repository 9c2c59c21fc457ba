import { test as baseTest, expect } from "@playwright/test";

export { expect };

/** Opens the app on empty storage. Every test fails on a console error, an uncaught error or a request outside loopback. */
export const test = baseTest.extend({
	page: async ({ page, context }, runTest) => {
		const violations: string[] = [];
		page.on("pageerror", (error) => violations.push(`Uncaught error: ${error.stack}`));
		page.on("console", (message) => {
			if (message.type() === "error") violations.push(`Console error: ${message.text()}`);
		});
		await context.route(/^https?:\/\/(?!(localhost|127\.0\.0\.1)[:/])/, (route) => {
			violations.push(`Request outside loopback: ${route.request().url()}`);
			return route.abort();
		});
		// A source edit must not reload a page in the middle of a test.
		await context.routeWebSocket(/^ws:\/\/localhost:\d+\/(hot|message)/, () => {});
		await page.goto("/");
		await page.getByRole("tablist").waitFor();
		await runTest(page);
		expect(violations).toEqual([]);
	},
});
