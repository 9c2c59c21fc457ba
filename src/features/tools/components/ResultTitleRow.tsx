import Pencil from "lucide-react-native/icons/pencil";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { RenameDocumentSheet } from "@/components/documents/RenameDocumentSheet";
import { RowCard } from "@/components/ui/Card";
import { StaticRow } from "@/components/ui/MenuRow";
import { RoundButton } from "@/components/ui/RoundButton";
import type { DocumentRecord } from "@/domain/document";
import { formatFileSize } from "@/i18n/formatters";
import { useUiLanguage } from "@/i18n/useUiLanguage";

/** Shows the new document's title, page count and size, with a button that renames it before it is shared. */
export function ResultTitleRow({ document }: { document: DocumentRecord }): ReactNode {
	const { t } = useTranslation();
	const size = formatFileSize(document.sizeBytes, useUiLanguage());
	const [isRenaming, setIsRenaming] = useState(false);
	return (
		<>
			<RowCard>
				<StaticRow
					label={document.title}
					description={`${t("common.pageCount", { count: document.pageCount })} · ${size}`}
				>
					<RoundButton icon={Pencil} label={t("common.rename")} onPress={() => setIsRenaming(true)} />
				</StaticRow>
			</RowCard>
			{isRenaming && <RenameDocumentSheet document={document} onClose={() => setIsRenaming(false)} />}
		</>
	);
}
