import CircleCheck from "lucide-react-native/icons/circle-check";
import FolderInput from "lucide-react-native/icons/folder-input";
import Pin from "lucide-react-native/icons/pin";
import PinOff from "lucide-react-native/icons/pin-off";
import Share from "lucide-react-native/icons/share";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { DocumentMenu } from "@/components/documents/DocumentMenu";
import { useShowError } from "@/components/errors/useShowError";
import { MenuRow } from "@/components/ui/MenuRow";
import type { DocumentRecord } from "@/domain/document";
import { shareDocument } from "@/services/documents/shareDocument";
import { useServices } from "@/stores/ServicesContext";
import { MoveToCategorySheet } from "./MoveToCategorySheet";

type LibraryRowMenuProps = { document: DocumentRecord; onSelect: () => void; onClose: () => void };

export function LibraryRowMenu({ document, onSelect, onClose }: LibraryRowMenuProps): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const showError = useShowError();
	const [isMoving, setIsMoving] = useState(false);

	function selectDocument(): void {
		onClose();
		onSelect();
	}

	function sharePdf(): void {
		onClose();
		shareDocument(services, document.id).catch(showError);
	}

	function togglePin(): void {
		onClose();
		services.documents.updateDocument(document.id, { isPinned: !document.isPinned }).catch(showError);
	}

	if (isMoving) return <MoveToCategorySheet documents={[document]} onClose={onClose} />;
	return (
		<DocumentMenu document={document} onClose={onClose}>
			<MenuRow icon={CircleCheck} label={t("library.selection.start")} onPress={selectDocument} />
			<MenuRow icon={Share} label={t("common.share")} onPress={sharePdf} />
			<MenuRow
				icon={document.isPinned ? PinOff : Pin}
				label={t(document.isPinned ? "library.unpin" : "library.pin")}
				onPress={togglePin}
			/>
			<MenuRow icon={FolderInput} label={t("categories.move")} onPress={() => setIsMoving(true)} />
		</DocumentMenu>
	);
}
