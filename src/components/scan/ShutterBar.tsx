import ChevronRight from "lucide-react-native/icons/chevron-right";
import Image from "lucide-react-native/icons/image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { StoredImage } from "@/components/documents/StoredImage";
import { RoundButton } from "@/components/ui/RoundButton";
import { ThemedIcon } from "@/components/ui/ThemedIcon";
import { Touchable } from "@/components/ui/Touchable";
import { Typography } from "@/components/ui/Typography";
import { RADIUS, SPACING } from "@/theme/metrics";
import { useAppTheme } from "@/theme/ThemeProvider";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";
import type { CaptureSession } from "./useCaptureSession";

function PageCounter({ session }: { session: CaptureSession }): ReactNode {
	const { t } = useTranslation();
	const { colors } = useAppTheme();
	const styles = useThemedStyles(themedStyles);
	const { pageCount, lastCapture, isProcessing, finishSession } = session;
	return (
		<Touchable
			aria-label={t("scan.reviewPages", { count: pageCount })}
			aria-busy={isProcessing}
			onPress={finishSession}
			style={styles.counter}
		>
			{lastCapture && !isProcessing ? (
				<StoredImage path={lastCapture.photoPath} contentFit="cover" style={styles.thumbnail} />
			) : (
				<ActivityIndicator color={colors.onPrimary} style={styles.thumbnail} />
			)}
			<Typography variant="button" color="onPrimary" maxFontSizeMultiplier={1} style={styles.count}>
				{pageCount}
			</Typography>
			<ThemedIcon icon={ChevronRight} color="onPrimary" size="small" />
		</Touchable>
	);
}

type ShutterBarProps = {
	session: CaptureSession;
	isShutterEnabled: boolean;
	onShutter: () => void;
	onImport: () => void;
};

export function ShutterBar({ session, isShutterEnabled, onShutter, onImport }: ShutterBarProps): ReactNode {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	return (
		<View style={styles.bar}>
			<View style={styles.side}>
				<RoundButton icon={Image} label={t("scan.import")} isDisabled={session.isFinishing} onPress={onImport} />
			</View>
			<Touchable
				aria-label={t("scan.takePhoto")}
				disabled={!isShutterEnabled}
				pressedScale={0.92}
				onPress={onShutter}
				style={styles.shutterRing}
			>
				<View style={styles.shutterDisc} />
			</Touchable>
			<View style={styles.side}>{session.pageCount > 0 && !session.isRetake && <PageCounter session={session} />}</View>
		</View>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	bar: { flexGrow: 1, flexDirection: "row", alignItems: "center", paddingVertical: SPACING.sm },
	side: { flex: 1, alignItems: "center" },
	shutterRing: {
		width: 76,
		height: 76,
		padding: SPACING.xs,
		borderRadius: RADIUS.full,
		borderWidth: 2,
		borderColor: colors.textPrimary,
	},
	shutterDisc: { flex: 1, borderRadius: RADIUS.full, backgroundColor: colors.textPrimary },
	counter: {
		flexDirection: "row",
		alignItems: "center",
		padding: SPACING.sm,
		borderRadius: RADIUS.control,
		backgroundColor: colors.primary,
	},
	thumbnail: { width: 32, height: 38, borderRadius: RADIUS.control - SPACING.sm },
	count: { minWidth: 32, paddingLeft: SPACING.xs, textAlign: "center" },
}));
