import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDocumentSearch } from "@/components/documents/useDocumentSearch";
import { SearchInput } from "@/components/ui/SearchInput";
import { useBackButton } from "@/components/ui/useBackButton";
import type { DocumentRecord } from "@/domain/document";
import { sortDocuments } from "@/domain/search/sortDocuments";
import { formatDate } from "@/i18n/formatters";
import { useUiLanguage } from "@/i18n/useUiLanguage";
import { useSetting } from "@/stores/settingsStore";
import { SPACING } from "@/theme/metrics";
import { type DocumentSection, groupByMonth } from "../listItems";
import { DocumentList } from "./DocumentList";
import { LibraryNotices } from "./LibraryNotices";
import { NoResults } from "./NoResults";

/** The search field and the sorted or matching documents. */
export function DocumentBrowser({ documents }: { documents: readonly DocumentRecord[] }): ReactNode {
	const { t } = useTranslation();
	const language = useUiLanguage();
	const isFocused = useIsFocused();
	const [sortOrder] = useSetting("sortOrder");
	const [searchInput, setSearchInput] = useState("");
	const sortedDocuments = sortDocuments(documents, sortOrder);
	const search = useDocumentSearch(sortedDocuments, searchInput);
	useBackButton(isFocused && searchInput !== "", () => setSearchInput(""));

	function createSections(): DocumentSection[] {
		if (search) {
			const label = search.isLoading
				? t("library.searching")
				: t("library.resultCount", { count: search.results.length });
			return [{ label, documents: search.results }];
		}
		if (sortOrder === "newest" || sortOrder === "oldest") {
			return groupByMonth(sortedDocuments, (date) => formatDate(date, "monthYear", language));
		}
		return [{ label: t("library.documentCount", { count: documents.length }), documents: sortedDocuments }];
	}

	return (
		<>
			<View style={styles.search}>
				<SearchInput placeholder={t("library.searchPlaceholder")} value={searchInput} onChangeText={setSearchInput} />
			</View>
			{search?.results.length === 0 && !search.isLoading ? (
				<>
					<LibraryNotices search={search} />
					<NoResults onClear={() => setSearchInput("")} />
				</>
			) : (
				<DocumentList
					sections={createSections()}
					search={search}
					dataKey={`${sortOrder}:${search?.query.phrase ?? ""}`}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	search: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
