import { createTestPlatform } from "@test/createTestPlatform";
import { renderApp } from "@test/renderApp";
import { act, fireEvent, screen } from "@testing-library/react-native";

async function openScanTab(cameraOverrides = {}) {
	const platform = await createTestPlatform();
	Object.assign(platform.camera, cameraOverrides);
	const app = await renderApp(platform);
	await fireEvent.press(screen.getByRole("tab", { name: "Scan" }));
	return app;
}

test("the shutter is enabled once the camera is ready", async () => {
	await openScanTab();
	expect(await screen.findByRole("button", { name: "Take photo" })).toBeEnabled();
});

test.each(["denied", "blocked"])("a %s permission offers Open Settings", async (permissionStatus) => {
	await openScanTab({ permissionStatus });
	expect(await screen.findByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
});

test("the default scan mode is selected", async () => {
	const { settingsStore } = await openScanTab();
	await act(() => settingsStore.setState({ defaultMode: "book" }));
	expect(screen.getByRole("radio", { name: "Book" })).toBeChecked();
});
