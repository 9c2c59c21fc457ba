import Pointer from "lucide-react-native/icons/pointer";
import Scan from "lucide-react-native/icons/scan";
import X from "lucide-react-native/icons/x";
import Zap from "lucide-react-native/icons/zap";
import ZapOff from "lucide-react-native/icons/zap-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RoundButton } from "@/components/ui/RoundButton";
import { ThemedIcon } from "@/components/ui/ThemedIcon";
import { Touchable } from "@/components/ui/Touchable";
import { Typography } from "@/components/ui/Typography";
import { useSetting } from "@/stores/settingsStore";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";

type ViewfinderControlsProps = { isTorchOn: boolean; onTorchChange: (isOn: boolean) => void; onClose?: () => void };

export function ViewfinderControls({ isTorchOn, onTorchChange, onClose }: ViewfinderControlsProps): ReactNode {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	const [isAutoCaptureOn, setIsAutoCaptureOn] = useSetting("autoCapture");
	return (
		<View style={styles.row}>
			{onClose && <RoundButton icon={X} label={t("common.close")} onPress={onClose} />}
			<Touchable
				role="switch"
				aria-label={t("scan.autoCapture")}
				aria-checked={isAutoCaptureOn}
				onPress={() => setIsAutoCaptureOn(!isAutoCaptureOn)}
				style={[styles.control, styles.autoCapture]}
			>
				<ThemedIcon icon={isAutoCaptureOn ? Scan : Pointer} color={isAutoCaptureOn ? "primary" : "textPrimary"} />
				<Typography variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.label}>
					{t(isAutoCaptureOn ? "scan.auto" : "scan.manual")}
				</Typography>
			</Touchable>
			<Touchable
				role="switch"
				aria-label={t("scan.torch")}
				aria-checked={isTorchOn}
				onPress={() => onTorchChange(!isTorchOn)}
				style={[styles.control, styles.torch, isTorchOn && styles.torchOn]}
			>
				<ThemedIcon icon={isTorchOn ? Zap : ZapOff} color={isTorchOn ? "onPrimary" : "textPrimary"} />
			</Touchable>
		</View>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	row: { flexDirection: "row", gap: SPACING.sm },
	control: {
		minWidth: TOUCH_TARGET_SIZE,
		height: TOUCH_TARGET_SIZE,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.full,
		backgroundColor: colors.cardBackground,
	},
	autoCapture: { flexShrink: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
	label: { flexShrink: 1 },
	torch: { marginLeft: "auto" },
	torchOn: { backgroundColor: colors.primary },
}));
