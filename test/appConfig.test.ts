import type { ConfigContext } from "expo/config";
import createConfig from "../app.config";

function getModelHostUrl(environment: Record<string, string>) {
	jest.replaceProperty(process, "env", { NODE_ENV: "test", ...environment });
	return createConfig({ config: {} } as ConfigContext).extra?.modelHostUrl;
}

afterEach(() => jest.restoreAllMocks());

test("a production build fails without a model host", () => {
	expect(() => getModelHostUrl({})).toThrow('MODEL_HOST_URL "" must be the https:// address');
});

test("an unencrypted model host is refused", () => {
	expect(() => getModelHostUrl({ MODEL_HOST_URL: "http://models.example.com" })).toThrow(
		"must be the https:// address",
	);
});

test("a development build needs no model host", () => {
	expect(getModelHostUrl({ APP_VARIANT: "development" })).toBeUndefined();
});

test("the model host's trailing slash is removed", () => {
	expect(getModelHostUrl({ MODEL_HOST_URL: "https://example.com/models/" })).toBe("https://example.com/models");
});
