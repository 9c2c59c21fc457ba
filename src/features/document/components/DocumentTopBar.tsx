import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RoundButton } from "@/components/ui/RoundButton";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { TopBar } from "@/components/ui/TopBar";

const VIEW_MODES = ["pages", "text"] as const;
export type ViewMode = (typeof VIEW_MODES)[number];
export type ViewModeProps = { viewMode: ViewMode; onViewModeChange: (viewMode: ViewMode) => void };

/** children are round buttons after the search button. */
export function DocumentTopBar({
	viewMode,
	onViewModeChange,
	onFind,
	children,
}: ViewModeProps & { onFind: () => void; children: ReactNode }): ReactNode {
	const { t } = useTranslation();
	const options = VIEW_MODES.map((value) => ({ value, label: t(`document.views.${value}`) }));
	return (
		<TopBar
			center={
				<View style={styles.toggle}>
					<SegmentedControl options={options} value={viewMode} onChange={onViewModeChange} />
				</View>
			}
		>
			<RoundButton icon={Search} label={t("document.find")} onPress={onFind} />
			{children}
		</TopBar>
	);
}

const styles = StyleSheet.create({ toggle: { width: "100%", maxWidth: 164 } });
