import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { DocumentMenu } from "@/components/documents/DocumentMenu";
import { useAppNavigation } from "@/components/navigation/routes";
import { RoundButton } from "@/components/ui/RoundButton";
import type { DocumentRecord } from "@/domain/document";

export function MoreButton({ document }: { document: DocumentRecord }): ReactNode {
	const { t } = useTranslation();
	const navigation = useAppNavigation();
	const [isMenuOpen, setIsMenuOpen] = useState(false);
	return (
		<>
			<RoundButton icon={EllipsisVertical} label={t("common.more")} onPress={() => setIsMenuOpen(true)} />
			{isMenuOpen && (
				<DocumentMenu document={document} onDelete={navigation.goBack} onClose={() => setIsMenuOpen(false)} />
			)}
		</>
	);
}
