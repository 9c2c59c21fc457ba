import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import type { StackParams } from "@/components/navigation/routes";
import { ScreenErrorBoundary } from "@/components/ui/ScreenErrorBoundary";
import { AnnotateScreen } from "@/features/annotate/AnnotateScreen";
import { BackupScreen } from "@/features/backup/BackupScreen";
import { DocumentScreen } from "@/features/document/DocumentScreen";
import { ExportScreen } from "@/features/export/ExportScreen";
import { ExtractedDataScreen } from "@/features/extraction/ExtractedDataScreen";
import { ExtractionScreen } from "@/features/extraction/ExtractionScreen";
import { QuestionsScreen } from "@/features/qa/QuestionsScreen";
import { ReviewScreen } from "@/features/review/ReviewScreen";
import { DraftCameraScreen } from "@/features/scan/DraftCameraScreen";
import { LicenseListScreen } from "@/features/settings/LicenseListScreen";
import { LicenseScreen } from "@/features/settings/LicenseScreen";
import { PrivacyNoticeScreen } from "@/features/settings/PrivacyNoticeScreen";
import { SignaturesScreen } from "@/features/signatures/SignaturesScreen";
import { DocumentToolsScreen } from "@/features/tools/DocumentToolsScreen";
import { ToolResultScreen } from "@/features/tools/ToolResultScreen";
import { ToolScreen } from "@/features/tools/ToolScreen";
import { TranslateScreen } from "@/features/translate/TranslateScreen";
import { VaultPinScreen } from "@/features/vault/VaultPinScreen";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackParams>();

// Screens use the default card presentation: an iOS modal presentation would cover the sheets and toasts at the root.
export function StackNavigator(): ReactNode {
	return (
		<Stack.Navigator
			initialRouteName="Tabs"
			screenOptions={{ headerShown: false }}
			screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
		>
			<Stack.Screen name="Annotate" component={AnnotateScreen} options={{ gestureEnabled: false }} />
			<Stack.Screen name="Backup" component={BackupScreen} />
			<Stack.Screen name="Capture" component={DraftCameraScreen} options={{ gestureEnabled: false }} />
			<Stack.Screen name="Document" component={DocumentScreen} options={{ fullScreenGestureEnabled: false }} />
			<Stack.Screen name="DocumentTools" component={DocumentToolsScreen} />
			<Stack.Screen name="Export" component={ExportScreen} />
			<Stack.Screen name="ExtractedData" component={ExtractedDataScreen} />
			<Stack.Screen name="Extraction" component={ExtractionScreen} />
			<Stack.Screen name="License" component={LicenseScreen} />
			<Stack.Screen name="Licenses" component={LicenseListScreen} />
			<Stack.Screen name="Privacy" component={PrivacyNoticeScreen} />
			<Stack.Screen name="Questions" component={QuestionsScreen} />
			<Stack.Screen name="Review" component={ReviewScreen} options={{ gestureEnabled: false }} />
			<Stack.Screen name="Signatures" component={SignaturesScreen} options={{ gestureEnabled: false }} />
			<Stack.Screen name="Tabs" component={TabNavigator} />
			<Stack.Screen name="Tool" component={ToolScreen} options={{ fullScreenGestureEnabled: false }} />
			<Stack.Screen name="ToolResult" component={ToolResultScreen} />
			<Stack.Screen name="Translate" component={TranslateScreen} />
			<Stack.Screen name="VaultPin" component={VaultPinScreen} />
		</Stack.Navigator>
	);
}
