import Share from "lucide-react-native/icons/share";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DocumentMenu } from "@/components/documents/DocumentMenu";
import { useShowError } from "@/components/errors/useShowError";
import { MenuRow } from "@/components/ui/MenuRow";
import type { DocumentRecord } from "@/domain/document";
import { shareDocument } from "@/services/documents/shareDocument";
import { useServices } from "@/stores/ServicesContext";

export function LibraryRowMenu({ document, onClose }: { document: DocumentRecord; onClose: () => void }): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const showError = useShowError();
	return (
		<DocumentMenu document={document} onClose={onClose}>
			<MenuRow
				icon={Share}
				label={t("common.share")}
				onPress={() => {
					onClose();
					shareDocument(services, document.id).catch(showError);
				}}
			/>
		</DocumentMenu>
	);
}
