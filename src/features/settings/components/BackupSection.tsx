import Archive from "lucide-react-native/icons/archive";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "@/components/navigation/routes";
import { RowCard } from "@/components/ui/Card";
import { LabeledSection } from "@/components/ui/LabeledSection";
import { MenuRow } from "@/components/ui/MenuRow";

export function BackupSection(): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	return (
		<LabeledSection label={t("backup.section")}>
			<RowCard>
				<MenuRow icon={Archive} label={t("backup.title")} hasChevron onPress={() => navigation.navigate("Backup")} />
			</RowCard>
		</LabeledSection>
	);
}
