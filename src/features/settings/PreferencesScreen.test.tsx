import { createTestPlatform } from "@test/createTestPlatform";
import { renderApp } from "@test/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

test("the app starts in the first supported device language", async () => {
	const platform = await createTestPlatform();
	platform.appInfo.getLanguageCodes = () => ["fr", "vi", "en"];
	await renderApp(platform);
	expect(screen.getByRole("tab", { name: "Cài đặt" })).toBeOnTheScreen();
});

test("choosing Vietnamese translates the screen", async () => {
	await renderApp();
	await fireEvent.press(screen.getByRole("tab", { name: "Settings" }));
	await fireEvent.press(screen.getByRole("radio", { name: "Tiếng Việt" }));
	expect(await screen.findByText("Giao diện")).toBeOnTheScreen();
});

test("the mode sheet stores the default scan mode", async () => {
	const { settingsStore } = await renderApp();
	await fireEvent.press(screen.getByRole("tab", { name: "Settings" }));
	await fireEvent.press(screen.getByText("Default scan mode"));
	await fireEvent.press(await screen.findByRole("radio", { name: "Invoice" }));
	expect(settingsStore.getState().defaultMode).toBe("invoice");
});

test("dynamic colour is disabled on a system without it", async () => {
	await renderApp();
	await fireEvent.press(screen.getByRole("tab", { name: "Settings" }));
	expect(screen.getByRole("switch", { name: /Dynamic colour/ })).toBeDisabled();
});
