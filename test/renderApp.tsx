import { configure, render, screen } from "@testing-library/react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { AppView } from "@/app/AppView";
import { startAppInstance } from "@/app/appInstance";
import { createTestPlatform, type TestPlatform } from "./createTestPlatform";

const WINDOW_METRICS = {
	frame: { x: 0, y: 0, width: 390, height: 844 },
	insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

// Screens run real PDF, font and image code, which can exceed the default timeout of one second.
configure({ asyncUtilTimeout: 30_000 });

/** Renders the whole app under jest-expo's native preset. */
export async function renderApp(existingPlatform?: TestPlatform) {
	const platform = existingPlatform ?? (await createTestPlatform());
	const instance = startAppInstance(platform);
	await render(
		<SafeAreaProvider initialMetrics={WINDOW_METRICS}>
			<AppView instance={instance} />
		</SafeAreaProvider>,
	);
	await screen.findAllByRole("tab", { includeHiddenElements: true });
	return { ...instance, platform };
}
