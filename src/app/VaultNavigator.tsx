import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import type { VaultStackParams } from "@/components/navigation/vaultRoutes";
import { ScreenErrorBoundary } from "@/components/ui/ScreenErrorBoundary";
import { DocumentScreen } from "@/features/document/DocumentScreen";
import { ExtractionScreen } from "@/features/extraction/ExtractionScreen";
import { DocumentBrowser } from "@/features/library/components/DocumentBrowser";
import { LibraryNotices } from "@/features/library/components/LibraryNotices";
import { ReviewScreen } from "@/features/review/ReviewScreen";
import { DraftCameraScreen } from "@/features/scan/DraftCameraScreen";
import { VaultGate } from "@/features/vault/VaultGate";
import { VaultLibraryPickerScreen } from "@/features/vault/VaultLibraryPickerScreen";
import { VaultListScreen } from "@/features/vault/VaultListScreen";
import { VaultScanScreen } from "@/features/vault/VaultScanScreen";

const Stack = createNativeStackNavigator<VaultStackParams>();

/** The Vault tab. Locking unmounts the whole stack, with every screen that shows decrypted content. */
export function VaultNavigator(): ReactNode {
	return (
		<VaultGate>
			<Stack.Navigator
				initialRouteName="VaultList"
				screenOptions={{ headerShown: false }}
				screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
			>
				<Stack.Screen name="VaultLibraryPicker" component={VaultLibraryPickerScreen} />
				<Stack.Screen name="VaultList">
					{() => <VaultListScreen DocumentBrowser={DocumentBrowser} notices={<LibraryNotices />} />}
				</Stack.Screen>
				<Stack.Screen name="Document" component={DocumentScreen} options={{ fullScreenGestureEnabled: false }} />
				<Stack.Screen name="Extraction" component={ExtractionScreen} />
				<Stack.Group screenOptions={{ gestureEnabled: false }}>
					<Stack.Screen name="Capture" component={DraftCameraScreen} />
					<Stack.Screen name="Review" component={ReviewScreen} />
					<Stack.Screen name="VaultScan" component={VaultScanScreen} />
				</Stack.Group>
			</Stack.Navigator>
		</VaultGate>
	);
}
