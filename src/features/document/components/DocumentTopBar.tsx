import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RoundButton } from "@/components/ui/RoundButton";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { TopBar } from "@/components/ui/TopBar";
import { useLayoutSize } from "@/components/ui/useLayoutSize";
import { VIEW_MODE_ICONS, VIEW_MODES, type ViewModeProps } from "../viewModes";

/** A narrower toggle shows icons, because its labels would wrap in large text. */
const MIN_LABELED_WIDTH_DP = 150;

/** children are round buttons after the search button. */
export function DocumentTopBar({
	viewMode,
	onViewModeChange,
	onFind,
	children,
}: ViewModeProps & { onFind: () => void; children: ReactNode }): ReactNode {
	const { t } = useTranslation();
	const [toggleSize, handleLayout] = useLayoutSize();
	const isNarrow = toggleSize !== null && toggleSize.width < MIN_LABELED_WIDTH_DP;
	const options = VIEW_MODES.map((value) => ({
		value,
		label: t(`document.views.${value}`),
		icon: isNarrow ? VIEW_MODE_ICONS[value] : undefined,
	}));
	return (
		<TopBar
			center={
				<View onLayout={handleLayout} style={styles.toggle}>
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
