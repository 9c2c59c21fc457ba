import ScanLine from "lucide-react-native/icons/scan-line";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { RowCard } from "@/components/ui/Card";
import { LabeledSection } from "@/components/ui/LabeledSection";
import { MenuRow } from "@/components/ui/MenuRow";
import { OptionSheet } from "@/components/ui/OptionSheet";
import { captureModeSchema } from "@/domain/document";
import { useSetting } from "@/stores/settingsStore";

export function ScanSection(): ReactNode {
	const { t } = useTranslation();
	const [defaultMode, setDefaultMode] = useSetting("defaultMode");
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	return (
		<LabeledSection label={t("settings.scanning")}>
			<RowCard>
				<MenuRow
					icon={ScanLine}
					label={t("settings.defaultMode")}
					value={t(`common.scanModes.${defaultMode}`)}
					hasChevron
					onPress={() => setIsSheetOpen(true)}
				/>
			</RowCard>
			{isSheetOpen && (
				<OptionSheet
					title={t("settings.defaultMode")}
					options={captureModeSchema.options.map((mode) => ({ value: mode, label: t(`common.scanModes.${mode}`) }))}
					value={defaultMode}
					onChange={setDefaultMode}
					onClose={() => setIsSheetOpen(false)}
				/>
			)}
		</LabeledSection>
	);
}
