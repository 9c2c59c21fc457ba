import { type FullConfig, request } from "@playwright/test";

const COLD_BUILD_TIMEOUT_MS = 900_000;

/** Requests the bundle once, so that a build error stops the run and Metro's first build is outside every test's timeout. */
export default async function buildBundle(config: FullConfig) {
	const client = await request.newContext({ baseURL: config.projects[0].use.baseURL, timeout: COLD_BUILD_TIMEOUT_MS });
	const html = await (await client.get("/")).text();
	const bundleUrl = /<script src="([^"]+)"/.exec(html)?.[1];
	if (!bundleUrl) throw new Error(`The preview's HTML has no script element: ${html}`);
	const response = await client.get(bundleUrl);
	if (!response.ok()) throw new Error(`Metro failed to build bundleUrl ${bundleUrl}: ${await response.text()}`);
	await client.dispose();
}
