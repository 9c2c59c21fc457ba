import { createTestPlatform } from "@test/createTestPlatform";
import { renderApp } from "@test/renderApp";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { useEffect } from "react";

async function openScanTab(cameraOverrides = {}) {
	const platform = await createTestPlatform();
	Object.assign(platform.camera, cameraOverrides);
	const app = await renderApp(platform);
	await fireEvent.press(screen.getByRole("tab", { name: "Scan" }));
	return app;
}

function FailingPreview({ onError }) {
	useEffect(() => onError(new Error("The camera is in use")), [onError]);
	return null;
}

test("the camera starts after the user grants the permission", async () => {
	await openScanTab({ permissionStatus: "undetermined", requestPermission: async () => "granted" });
	await fireEvent.press(await screen.findByRole("button", { name: "Turn on camera" }));
	expect(await screen.findByRole("button", { name: "Take photo" })).toBeEnabled();
});

test.each(["denied", "blocked"])("a %s permission offers Open Settings", async (permissionStatus) => {
	await openScanTab({ permissionStatus });
	expect(await screen.findByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
});

test("a camera that fails to start is explained", async () => {
	const warnSpy = jest.spyOn(console, "warn").mockImplementation(() => {});
	await openScanTab({ Preview: FailingPreview });
	expect(await screen.findByText("The camera did not start")).toBeOnTheScreen();
	warnSpy.mockRestore();
});

test("the default scan mode is selected", async () => {
	const { settingsStore } = await openScanTab();
	await act(() => settingsStore.setState({ defaultMode: "book" }));
	expect(screen.getByRole("radio", { name: "Book" })).toBeChecked();
});
