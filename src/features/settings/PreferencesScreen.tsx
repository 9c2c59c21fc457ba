import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen, ScreenContent } from "@/components/ui/Screen";
import { TabTitleBar } from "@/components/ui/TopBar";
import { AboutSection } from "./components/AboutSection";
import { AppearanceSection } from "./components/AppearanceSection";
import { BackupSection } from "./components/BackupSection";
import { ScanSection } from "./components/ScanSection";
import { SignatureSection } from "./components/SignatureSection";
import { TranslationSection } from "./components/TranslationSection";
import { VaultSection } from "./components/VaultSection";

export function PreferencesScreen(): ReactNode {
	const { t } = useTranslation();
	return (
		<Screen>
			<TabTitleBar title={t("common.tabs.Settings")} />
			<ScreenContent>
				<AppearanceSection />
				<ScanSection />
				<SignatureSection />
				<TranslationSection />
				<VaultSection />
				<BackupSection />
				<AboutSection />
			</ScreenContent>
		</Screen>
	);
}
