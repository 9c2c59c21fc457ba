import { useQuery } from "@tanstack/react-query";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { RowCard } from "@/components/ui/Card";
import { FilterChip } from "@/components/ui/FilterChip";
import { MenuRow } from "@/components/ui/MenuRow";
import { ModalSheet } from "@/components/ui/ModalSheet";
import type { DocumentRecord } from "@/domain/document";
import { readDocumentNotes } from "@/services/annotation/readDocumentNotes";
import { useServices } from "@/stores/ServicesContext";

type NotesChipProps = { document: DocumentRecord; onShowPage: (pageIndex: number) => void };

/** Opens the list of the notes in document's PDF. Renders nothing if it has none. */
export function NotesChip({ document, onShowPage }: NotesChipProps): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const { data: notes = [] } = useQuery({
		queryKey: ["notes", document.pdfPath],
		queryFn: ({ signal }) => readDocumentNotes(services, document.id, signal),
	});
	if (notes.length === 0) return null;
	const label = t("annotate.noteCount", { count: notes.length });
	return (
		<>
			<FilterChip icon={MessageSquareText} iconColor="warning" label={label} onPress={() => setIsSheetOpen(true)} />
			{isSheetOpen && (
				<ModalSheet title={label} onClose={() => setIsSheetOpen(false)}>
					<RowCard>
						{notes.map(({ pageIndex, annotationIndex, text }) => (
							<MenuRow
								key={`${pageIndex}:${annotationIndex}`}
								label={text}
								description={t("common.pageNumber", { pageNumber: pageIndex + 1 })}
								hasChevron
								onPress={() => {
									setIsSheetOpen(false);
									onShowPage(pageIndex);
								}}
							/>
						))}
					</RowCard>
				</ModalSheet>
			)}
		</>
	);
}
