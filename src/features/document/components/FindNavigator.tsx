import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import ScanText from "lucide-react-native/icons/scan-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, RowCard } from "@/components/ui/Card";
import { MenuRow } from "@/components/ui/MenuRow";
import { RoundButton } from "@/components/ui/RoundButton";
import { Typography } from "@/components/ui/Typography";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { RADIUS, SPACING } from "@/theme/metrics";
import type { FindControls } from "../hooks/useFindInText";
import { VIEW_MODE_ICONS, type ViewModeProps } from "../viewModes";

type FindNavigatorProps = ViewModeProps & {
	find: FindControls;
	/** Present while some pages cannot be searched without text recognition. */
	onRecognize?: () => void;
};

/** Replaces the toolbar during find-in-text. */
export function FindNavigator({ find, viewMode, onViewModeChange, onRecognize }: FindNavigatorProps): ReactNode {
	const { t } = useTranslation();
	const otherViewMode = viewMode === "pages" ? "text" : "pages";
	const matchCount = find.matches.length;

	function getStatusLabel(): string {
		if (find.input.trim() === "") return t("document.findHint");
		if (find.isLoading) return t("fileImport.readingText");
		if (matchCount === 0) return t("document.noMatches");
		return t("document.matchPosition", { matchNumber: find.activeIndex + 1, matchCount });
	}

	useAnnouncement(getStatusLabel());
	const hasNoMatches = find.input.trim() !== "" && !find.isLoading && matchCount === 0;
	return (
		<>
			{hasNoMatches && onRecognize && (
				<RowCard>
					<MenuRow
						icon={ScanText}
						tone="primary"
						label={t("tools.recognition.start")}
						description={t("document.unrecognizedPages")}
						hasChevron
						onPress={onRecognize}
					/>
				</RowCard>
			)}
			<Card style={styles.bar}>
				<RoundButton
					icon={VIEW_MODE_ICONS[otherViewMode]}
					label={t(`document.views.${otherViewMode}`)}
					onPress={() => onViewModeChange(otherViewMode)}
				/>
				<Typography
					variant="label"
					color={matchCount > 0 ? "textPrimary" : "textSecondary"}
					isCentered
					style={styles.status}
				>
					{getStatusLabel()}
				</Typography>
				{matchCount > 0 && (
					<>
						<RoundButton
							icon={ChevronUp}
							label={t("document.previousMatch")}
							isDisabled={matchCount < 2}
							onPress={() => find.moveActiveMatch(-1)}
						/>
						<RoundButton
							icon={ChevronDown}
							label={t("document.nextMatch")}
							isDisabled={matchCount < 2}
							onPress={() => find.moveActiveMatch(1)}
						/>
					</>
				)}
			</Card>
		</>
	);
}

const styles = StyleSheet.create({
	bar: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, padding: SPACING.sm, borderRadius: RADIUS.full },
	status: { flex: 1 },
});
