import { act, render, screen } from "@testing-library/react-native";
import { Linking, NativeModules } from "react-native";

jest.mock("react-native-quick-base64", () => ({}));
jest.mock("../../assets/generated/office.zip", () => 1, { virtual: true });
jest.mock("../../assets/generated/page.html", () => 2, { virtual: true });
jest.mock("../../assets/generated/pdf.zip", () => 3, { virtual: true });
jest.mock("../../assets/generated/translation.zip", () => 4, { virtual: true });

const shouldStartLoadWithLockIdentifier = jest.fn();
NativeModules.RNCWebViewModule = { shouldStartLoadWithLockIdentifier };
const { createWebViewSandboxHost } = require("./createWebViewSandboxHost");

const BASE_EVENT = { url: "about:blank", title: "", loading: false, canGoBack: false, canGoForward: false };

async function openPage() {
	const host = createWebViewSandboxHost();
	const listeners = { onText: jest.fn(), onTerminated: jest.fn() };
	await render(host.containerElement);
	return { listeners, page: await act(() => host.openPage("<p>Sandbox</p>", listeners)) };
}

function getNativeView() {
	return screen.root.children[0].children[0];
}

function emitEvent(eventName, fields = {}) {
	const event = { nativeEvent: { ...BASE_EVENT, ...fields }, persist: () => {}, isDefaultPrevented: () => false };
	return act(() => getNativeView().props[eventName](event));
}

test("the native view has the inline page, messaging and no storage or file access", async () => {
	await openPage();
	expect(getNativeView().props).toMatchObject({
		newSource: { html: "<p>Sandbox</p>" },
		messagingEnabled: true,
		incognito: true,
		allowFileAccess: false,
	});
});

test("a message event delivers its text", async () => {
	const { listeners } = await openPage();
	await emitEvent("onMessage", { data: '{"type":"acknowledgement"}' });
	expect(listeners.onText).toHaveBeenCalledWith('{"type":"acknowledgement"}');
});

test.each(["onContentProcessDidTerminate", "onRenderProcessGone", "onLoadingError"])(
	"%s terminates the page",
	async (eventName) => {
		const { listeners } = await openPage();
		await emitEvent(eventName);
		expect(listeners.onTerminated).toHaveBeenCalledTimes(1);
	},
);

test.each([
	["about:blank", true],
	["https://example.invalid/", false],
	["file:///documents/a.pdf", false],
])("shouldStart for a navigation to %s is %s", async (url, expectedShouldStart) => {
	await openPage();
	await emitEvent("onShouldStartLoadWithRequest", { url, lockIdentifier: 5 });
	expect(shouldStartLoadWithLockIdentifier).toHaveBeenLastCalledWith(expectedShouldStart, 5);
});

test("a refused URL is not passed to another app", async () => {
	await openPage();
	await emitEvent("onShouldStartLoadWithRequest", { url: "mailto:a@example.invalid", lockIdentifier: 5 });
	expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test("closing the page unmounts the native view", async () => {
	const { page } = await openPage();
	await act(() => page.close());
	expect(screen.toJSON()).toBeNull();
});
