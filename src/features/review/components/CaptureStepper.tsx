import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RoundButton } from "@/components/ui/RoundButton";
import { Typography } from "@/components/ui/Typography";
import type { ScanDraft } from "@/domain/scan/ScanDraft";
import { getCaptureLabel } from "../captureList";

type CaptureStepperProps = { draft: ScanDraft; captureIndex: number; onStep: (step: number) => void };

export function CaptureStepper({ draft, captureIndex, onStep }: CaptureStepperProps): ReactNode {
	const { t } = useTranslation();
	const captureCount = draft.captures.length;
	const isOnePagePerCapture = draft.mode !== "book" && draft.mode !== "card";
	return (
		<View style={styles.row}>
			{captureCount > 1 && (
				<RoundButton
					variant="plain"
					icon={ChevronLeft}
					label={t("review.previousPage")}
					isDisabled={captureIndex === 0}
					onPress={() => onStep(-1)}
				/>
			)}
			<Typography
				aria-live="polite"
				variant="metadata"
				color="textSecondary"
				isCentered
				numberOfLines={2}
				maxFontSizeMultiplier={1.3}
				style={styles.label}
			>
				{isOnePagePerCapture
					? t("common.pagePosition", { pageNumber: captureIndex + 1, pageCount: captureCount })
					: getCaptureLabel(t, draft, captureIndex)}
			</Typography>
			{captureCount > 1 && (
				<RoundButton
					variant="plain"
					icon={ChevronRight}
					label={t("review.nextPage")}
					isDisabled={captureIndex === captureCount - 1}
					onPress={() => onStep(1)}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { maxWidth: "100%", flexDirection: "row", alignItems: "center" },
	label: { flexShrink: 1 },
});
