import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SafeAreaFrameContext, SafeAreaInsetsContext } from "react-native-safe-area-context";
import { AppView } from "@/app/AppView";
import { DevPanel } from "./panel/DevPanel";
import { previewApi } from "./previewApi";
import { SimulatedBiometricPrompt } from "./standIns/simulatedBiometrics";

const PHONE_SIZE = { width: 390, height: 844 };
const PHONE_INSETS = { top: 44, bottom: 24, left: 0, right: 0 };
const MIN_DESKTOP_WIDTH = 840;
const DESKTOP_MARGIN = 16;

/** Shows the app at phone size beside the dev panel. A narrow window shows the app alone. */
export function PreviewRoot(): ReactNode {
	const { width, height } = useWindowDimensions();
	const isDesktop = width >= MIN_DESKTOP_WIDTH;
	const size = isDesktop
		? { width: PHONE_SIZE.width, height: Math.min(PHONE_SIZE.height, height - 2 * DESKTOP_MARGIN) }
		: { width, height };
	return (
		<View style={styles.page}>
			<View style={[styles.phone, size, isDesktop && styles.bezel]}>
				<SafeAreaFrameContext value={{ x: 0, y: 0, ...size }}>
					<SafeAreaInsetsContext value={PHONE_INSETS}>
						<AppView instance={previewApi.instance} />
					</SafeAreaInsetsContext>
				</SafeAreaFrameContext>
				<SimulatedBiometricPrompt />
				{isDesktop && <View style={styles.cameraCutout} />}
			</View>
			{isDesktop && <DevPanel />}
		</View>
	);
}

const styles = StyleSheet.create({
	page: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 40,
		backgroundColor: "#DADAD6",
	},
	phone: { overflow: "hidden" },
	bezel: { borderRadius: 44, boxShadow: "0 0 0 8px #0E0E10" },
	cameraCutout: {
		position: "absolute",
		top: 14,
		alignSelf: "center",
		width: 18,
		height: 18,
		borderRadius: 9,
		backgroundColor: "#0E0E10",
	},
});
