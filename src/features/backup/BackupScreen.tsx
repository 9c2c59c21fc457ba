import LockOpen from "lucide-react-native/icons/lock-open";
import Shield from "lucide-react-native/icons/shield";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useSignatures } from "@/components/signatures/useSignatures";
import { Banner } from "@/components/ui/Banner";
import { RowCard } from "@/components/ui/Card";
import { LabeledSection } from "@/components/ui/LabeledSection";
import { StaticRow } from "@/components/ui/MenuRow";
import { Screen, ScreenContent, ScreenFooter } from "@/components/ui/Screen";
import { ScreenHeading } from "@/components/ui/ScreenHeading";
import { TopBar } from "@/components/ui/TopBar";
import { useDocumentStore } from "@/stores/documentHooks";
import { useServices } from "@/stores/ServicesContext";
import { BackupButton } from "./components/BackupButton";
import { ItemCountCard } from "./components/ItemCountCard";
import { RestoreButton } from "./components/RestoreButton";

export function BackupScreen(): ReactNode {
	const { t } = useTranslation();
	const documentCount = useDocumentStore((state) => state.documents.length);
	const categoryCount = useStore(useServices().categories.store).length;
	const signatureCount = useSignatures().data?.length ?? 0;
	const hasContent = documentCount + signatureCount > 0;
	return (
		<Screen>
			<TopBar />
			<ScreenContent>
				<ScreenHeading title={t("backup.title")} description={t("backup.description")} />
				{!hasContent && <Banner tone="primary" message={t("backup.empty")} />}
				<RowCard>
					<StaticRow
						icon={LockOpen}
						tone="warning"
						label={t("backup.unencryptedTitle")}
						description={t("backup.unencryptedDescription")}
					/>
					<StaticRow
						icon={Shield}
						tone="warning"
						label={t("backup.vaultTitle")}
						description={t("backup.vaultDescription")}
					/>
				</RowCard>
				{hasContent && (
					<LabeledSection label={t("backup.contents")}>
						<ItemCountCard counts={{ documentCount, categoryCount, signatureCount }} />
					</LabeledSection>
				)}
			</ScreenContent>
			<ScreenFooter>
				{hasContent && <BackupButton />}
				<RestoreButton variant={hasContent ? "outlined" : "filled"} />
			</ScreenFooter>
		</Screen>
	);
}
