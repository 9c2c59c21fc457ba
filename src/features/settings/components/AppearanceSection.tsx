import Palette from "lucide-react-native/icons/palette";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RowCard } from "@/components/ui/Card";
import { LabeledSection } from "@/components/ui/LabeledSection";
import { ToggleRow } from "@/components/ui/MenuRow";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useUiLanguage } from "@/i18n/useUiLanguage";
import { usePlatform } from "@/platform/PlatformContext";
import { useSetting } from "@/stores/settingsStore";
import { ThemeSelector } from "./ThemeSelector";

/** Each language appears under its own name, whatever the current language is. */
const LANGUAGE_OPTIONS = [
	{ value: "vi", label: "Tiếng Việt" },
	{ value: "en", label: "English" },
] as const;

export function AppearanceSection(): ReactNode {
	const { t } = useTranslation();
	const { appearance } = usePlatform();
	const language = useUiLanguage();
	const [, setLanguage] = useSetting("uiLang");
	const [isDynamicColorOn, setDynamicColor] = useSetting("dynamicColor");
	const hasDynamicColor = appearance.getAccentColors("light") !== null;
	return (
		<>
			<LabeledSection label={t("settings.language")}>
				<SegmentedControl options={LANGUAGE_OPTIONS} value={language} onChange={setLanguage} />
			</LabeledSection>
			<LabeledSection label={t("settings.theme")}>
				<RowCard>
					<ThemeSelector />
					<ToggleRow
						icon={Palette}
						label={t("settings.dynamicColor")}
						description={t(hasDynamicColor ? "settings.dynamicColorHint" : "settings.dynamicColorUnavailable")}
						isOn={isDynamicColorOn && hasDynamicColor}
						isDisabled={!hasDynamicColor}
						onChange={setDynamicColor}
					/>
				</RowCard>
			</LabeledSection>
		</>
	);
}
