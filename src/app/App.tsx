import { type ReactNode, useState } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import type { DevicePlatform } from "@/platform/DevicePlatform";
import { AppView } from "./AppView";
import { createAppInstance } from "./appInstance";

export function App({ platform }: { platform: DevicePlatform }): ReactNode {
	const [instance] = useState(() => createAppInstance(platform));
	return (
		<SafeAreaProvider initialMetrics={initialWindowMetrics}>
			<AppView instance={instance} />
		</SafeAreaProvider>
	);
}
