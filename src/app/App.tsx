import type { ReactNode } from "react";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { AppView } from "./AppView";
import type { AppInstance } from "./appInstance";

export function App({ instance }: { instance: AppInstance }): ReactNode {
	return (
		<SafeAreaProvider initialMetrics={initialWindowMetrics}>
			<AppView instance={instance} />
		</SafeAreaProvider>
	);
}
