import Camera from "lucide-react-native/icons/camera";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Download from "lucide-react-native/icons/download";
import EyeOff from "lucide-react-native/icons/eye-off";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RowCard } from "@/components/ui/Card";
import { StaticRow } from "@/components/ui/MenuRow";
import { Screen, ScreenContent } from "@/components/ui/Screen";
import { ScreenHeading } from "@/components/ui/ScreenHeading";
import { TopBar } from "@/components/ui/TopBar";

const TOPICS = [
	{ name: "device", icon: Smartphone },
	{ name: "tracking", icon: EyeOff },
	{ name: "cloud", icon: CloudOff },
	{ name: "network", icon: Download },
	{ name: "camera", icon: Camera },
] as const;

export function PrivacyNoticeScreen(): ReactNode {
	const { t } = useTranslation();
	return (
		<Screen>
			<TopBar />
			<ScreenContent>
				<ScreenHeading title={t("settings.privacy.title")} description={t("settings.privacy.summary")} />
				<RowCard>
					{TOPICS.map(({ name, icon }) => (
						<StaticRow
							key={name}
							icon={icon}
							tone="primary"
							label={t(`settings.privacy.${name}.title`)}
							description={t(`settings.privacy.${name}.description`)}
						/>
					))}
				</RowCard>
			</ScreenContent>
		</Screen>
	);
}
