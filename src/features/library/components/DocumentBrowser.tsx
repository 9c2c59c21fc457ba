import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDocumentSearch } from "@/components/documents/useDocumentSearch";
import { logUnexpectedError } from "@/components/errors/useShowError";
import { JobSheet } from "@/components/jobs/JobSheet";
import { SearchInput } from "@/components/ui/SearchInput";
import { useBackButton } from "@/components/ui/useBackButton";
import type { DocumentRecord } from "@/domain/document";
import { sortDocuments } from "@/domain/search/sortDocuments";
import { formatDate } from "@/i18n/formatters";
import { useUiLanguage } from "@/i18n/useUiLanguage";
import { useServices } from "@/stores/ServicesContext";
import { useSetting } from "@/stores/settingsStore";
import { useIsInVault } from "@/stores/vaultHooks";
import { SPACING } from "@/theme/metrics";
import { useCategoryFilter } from "../categories";
import { type DocumentSection, groupByMonth } from "../listItems";
import { useLibraryRecognition } from "../useLibraryRecognition";
import { useSelection } from "../useSelection";
import { BulkActionBar } from "./BulkActionBar";
import { CategoryChips } from "./CategoryChips";
import { DocumentList } from "./DocumentList";
import { EmptyCategory } from "./EmptyCategory";
import { LibraryNotices } from "./LibraryNotices";
import { NoResults } from "./NoResults";
import { RecognitionNotice } from "./RecognitionNotice";
import { SelectionHeader } from "./SelectionHeader";

type DocumentBrowserProps = {
	documents: readonly DocumentRecord[];
	/** Shown outside selection mode. */
	titleBar?: ReactNode;
};

/** The search field, the category filter and the sorted or matching documents. The vault has no categories or pins. */
export function DocumentBrowser({ documents, titleBar }: DocumentBrowserProps): ReactNode {
	const { t } = useTranslation();
	const language = useUiLanguage();
	const { searchTexts } = useServices();
	const isFocused = useIsFocused();
	const isInVault = useIsInVault();
	const [sortOrder] = useSetting("sortOrder");
	const [searchInput, setSearchInput] = useState("");
	const [category, setCategoryId] = useCategoryFilter();
	const selection = useSelection(documents);
	const filteredDocuments = category ? documents.filter(({ categoryId }) => categoryId === category.id) : documents;
	const sortedDocuments = sortDocuments(filteredDocuments, sortOrder);
	const search = useDocumentSearch(sortedDocuments, searchInput);
	const unrecognizedDocuments = search?.unrecognizedDocuments ?? [];
	const { recognitionJob, startRecognition } = useLibraryRecognition(unrecognizedDocuments);
	const notices = <LibraryNotices search={search} showsLinks={!search && !category && !selection.isActive} />;
	const recognitionNotice = (
		<RecognitionNotice documentCount={unrecognizedDocuments.length} onPress={startRecognition} />
	);

	useBackButton(isFocused && (selection.isActive || searchInput !== "" || category !== undefined), () => {
		if (selection.isActive) selection.endSelection();
		else if (searchInput !== "") setSearchInput("");
		else setCategoryId(undefined);
	});

	function selectFromAllDocuments(): void {
		setCategoryId(undefined);
		selection.selectDocuments(selection.documents);
	}

	function createSections(): DocumentSection[] {
		if (search) {
			const label = search.isLoading
				? t("library.searching")
				: t("library.resultCount", { count: search.results.length });
			return [{ label, documents: search.results }];
		}
		const isPinned = (document: DocumentRecord): boolean => !isInVault && document.isPinned === true;
		const pinnedSection = { label: t("library.pinned"), documents: sortedDocuments.filter(isPinned) };
		const otherDocuments = sortedDocuments.filter((document) => !isPinned(document));
		if (sortOrder === "newest" || sortOrder === "oldest") {
			return [pinnedSection, ...groupByMonth(otherDocuments, (date) => formatDate(date, "monthYear", language))];
		}
		return [
			pinnedSection,
			{ label: t("library.documentCount", { count: otherDocuments.length }), documents: otherDocuments },
		];
	}

	function renderDocuments(): ReactNode {
		if (category && filteredDocuments.length === 0) {
			return <EmptyCategory category={category} onSelectDocuments={selectFromAllDocuments} />;
		}
		if (search?.results.length === 0 && !search.isLoading) {
			return (
				<>
					{notices}
					{recognitionNotice}
					<NoResults onClear={() => setSearchInput("")} onSearchAll={category && (() => setCategoryId(undefined))} />
				</>
			);
		}
		return (
			<DocumentList
				sections={createSections()}
				search={search}
				selection={selection}
				header={notices}
				footer={recognitionNotice}
				dataKey={`${sortOrder}:${category?.id}:${search?.query.phrase}`}
			/>
		);
	}

	return (
		<>
			{selection.isActive ? (
				<SelectionHeader selection={selection} listedDocuments={search?.results ?? sortedDocuments} />
			) : (
				titleBar
			)}
			<View style={styles.search}>
				<SearchInput
					placeholder={t("library.searchPlaceholder")}
					value={searchInput}
					onChangeText={setSearchInput}
					onFocus={() => searchTexts.loadTexts().catch(logUnexpectedError)}
				/>
			</View>
			{!isInVault && (
				<CategoryChips documentCount={documents.length} categoryId={category?.id} onChange={setCategoryId} />
			)}
			{renderDocuments()}
			{selection.isActive && <BulkActionBar selection={selection} />}
			<JobSheet job={recognitionJob} title={t("tools.recognition.progress")} unit="page" />
		</>
	);
}

const styles = StyleSheet.create({
	search: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
