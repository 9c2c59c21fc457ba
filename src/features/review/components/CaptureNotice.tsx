import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { Banner } from "@/components/ui/Banner";
import { ThemedIcon } from "@/components/ui/ThemedIcon";
import { Typography } from "@/components/ui/Typography";
import type { Capture } from "@/domain/document";
import { RADIUS, SPACING } from "@/theme/metrics";
import { defineStyles, useThemedStyles } from "@/theme/themedStyles";

type CaptureNoticeProps = { capture: Capture; isCropping: boolean; onRetake: () => void };

/** Reports a failed automatic crop and a blurred photo. Renders nothing for a good capture. */
export function CaptureNotice({ capture, isCropping, onRetake }: CaptureNoticeProps): ReactNode {
	const { t } = useTranslation();
	const styles = useThemedStyles(themedStyles);
	return (
		<>
			{isCropping && !capture.detectedCorners && <Banner tone="primary" message={t("review.undetectedNotice")} />}
			{capture.isBlurred && (
				<View style={styles.warning}>
					<ThemedIcon icon={TriangleAlert} color="warning" />
					<Typography variant="captionStrong" style={styles.message}>
						{t("review.blurredNotice")}
					</Typography>
					<ActionButton variant="text" label={t("review.retake")} onPress={onRetake} />
				</View>
			)}
		</>
	);
}

const themedStyles = defineStyles(({ colors }) => ({
	warning: {
		flexDirection: "row",
		alignItems: "center",
		paddingLeft: SPACING.md,
		borderRadius: RADIUS.control,
		backgroundColor: colors.warningContainer,
	},
	message: { flex: 1, paddingLeft: SPACING.md },
}));
