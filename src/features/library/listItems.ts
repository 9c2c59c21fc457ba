import type { DocumentRecord } from "@/domain/document";

export type DocumentSection = { label: string; documents: DocumentRecord[] };

export type DocumentItem = {
	type: "document";
	key: string;
	document: DocumentRecord;
	isFirst: boolean;
	isLast: boolean;
};
type ListItem = DocumentItem | { type: "heading"; key: string; label: string };

/** Groups documents, which must be sorted by updatedAt, by month in the local time zone. */
export function groupByMonth(
	documents: readonly DocumentRecord[],
	formatMonth: (date: Date) => string,
): DocumentSection[] {
	const sectionsByMonth = new Map<number, DocumentSection>();
	for (const document of documents) {
		const date = new Date(document.updatedAt);
		const monthIndex = date.getFullYear() * 12 + date.getMonth();
		const section = sectionsByMonth.get(monthIndex) ?? { label: formatMonth(date), documents: [] };
		section.documents.push(document);
		sectionsByMonth.set(monthIndex, section);
	}
	return [...sectionsByMonth.values()];
}

/** Flattens the non-empty sections for a virtualized list. isFirst and isLast mark the rows at the ends of a section. */
export function createListItems(sections: readonly DocumentSection[]): ListItem[] {
	return sections
		.filter(({ documents }) => documents.length > 0)
		.flatMap(({ label, documents }): ListItem[] => [
			{ type: "heading", key: label, label },
			...documents.map(
				(document, index): DocumentItem => ({
					type: "document",
					key: document.id,
					document,
					isFirst: index === 0,
					isLast: index === documents.length - 1,
				}),
			),
		]);
}
