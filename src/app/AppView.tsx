import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SheetHost } from "@/components/ui/SheetHost";
import { ToastProvider } from "@/components/ui/ToastProvider";
import { VaultCover } from "@/features/vault/VaultCover";
import { PlatformContext } from "@/platform/PlatformContext";
import { ServicesContext } from "@/stores/ServicesContext";
import { SettingsStoreContext } from "@/stores/settingsStore";
import { VaultContext } from "@/stores/vaultHooks";
import { FONT_ASSETS } from "@/theme/typography";
import type { AppInstance } from "./appInstance";
import { PreferencesProvider } from "./PreferencesProvider";
import { StackNavigator } from "./StackNavigator";
import { ThemedNavigationContainer } from "./ThemedNavigationContainer";

export function AppView({ instance }: { instance: AppInstance }): ReactNode {
	const { services, settingsStore, queryClient, vault } = instance;
	const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
	if (!areFontsLoaded && !fontError) return null;
	return (
		<PlatformContext value={services.platform}>
			<ServicesContext value={services}>
				<VaultContext value={vault}>
					<SettingsStoreContext value={settingsStore}>
						<QueryClientProvider client={queryClient}>
							<GestureHandlerRootView>
								{services.platform.sandboxHost.containerElement}
								<KeyboardProvider>
									<PreferencesProvider>
										<ThemedNavigationContainer>
											<ToastProvider>
												<SheetHost>
													<StackNavigator />
												</SheetHost>
											</ToastProvider>
											<VaultCover />
										</ThemedNavigationContainer>
									</PreferencesProvider>
								</KeyboardProvider>
							</GestureHandlerRootView>
						</QueryClientProvider>
					</SettingsStoreContext>
				</VaultContext>
			</ServicesContext>
		</PlatformContext>
	);
}
