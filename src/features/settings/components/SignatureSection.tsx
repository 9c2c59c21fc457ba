import Signature from "lucide-react-native/icons/signature";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "@/components/navigation/routes";
import { RowCard } from "@/components/ui/Card";
import { LabeledSection } from "@/components/ui/LabeledSection";
import { MenuRow } from "@/components/ui/MenuRow";

export function SignatureSection(): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	return (
		<LabeledSection label={t("signatures.section")}>
			<RowCard>
				<MenuRow
					icon={Signature}
					label={t("signatures.title")}
					hasChevron
					onPress={() => navigation.navigate("Signatures")}
				/>
			</RowCard>
		</LabeledSection>
	);
}
