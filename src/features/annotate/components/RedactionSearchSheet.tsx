import { keepPreviousData, useQuery } from "@tanstack/react-query";
import ScanText from "lucide-react-native/icons/scan-text";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "@/components/errors/getErrorMessage";
import { ActionButton } from "@/components/ui/ActionButton";
import { Banner } from "@/components/ui/Banner";
import { LabeledInput } from "@/components/ui/LabeledInput";
import { LabeledSection } from "@/components/ui/LabeledSection";
import { ModalSheet } from "@/components/ui/ModalSheet";
import { Typography } from "@/components/ui/Typography";
import type { Annotation } from "@/domain/annotation/Annotation";
import { type MarkedPages, searchCandidates } from "@/services/annotation/findRedactionCandidates";
import { createCandidateRedactions } from "../candidateGroups";
import { useCandidateSelection } from "../hooks/useCandidateSelection";
import { CandidateList } from "./CandidateList";

type RedactionSearchProps = MarkedPages & {
	onMark: (redactions: Annotation[]) => void;
	onRecognizeText: () => void;
};

function RedactionSearchForm({ pages, annotations, onMark, onRecognizeText }: RedactionSearchProps): ReactNode {
	const { t } = useTranslation();
	const [queryText, setQueryText] = useState("");
	const isTextPending = pages.some((page) => page.isTextPending);
	const {
		data: candidates,
		error,
		isPending,
		isPlaceholderData,
	} = useQuery({
		queryKey: ["redactionCandidates", pages[0].id, queryText],
		queryFn: ({ signal }) => searchCandidates({ pages, annotations }, queryText, signal),
		enabled: !isTextPending,
		// Emptying the list would resize the sheet at each keystroke.
		placeholderData: keepPreviousData,
	});
	const selection = useCandidateSelection(candidates ?? [], () => true);
	const count = selection.selectedCandidates.length;
	const isSearching = queryText.trim() !== "";
	const textlessPageCount = isTextPending ? 0 : pages.filter((page) => page.ocrText === "").length;
	return (
		<>
			<LabeledInput
				label={t("redaction.search")}
				placeholder={t("redaction.searchPlaceholder")}
				autoCapitalize="none"
				autoCorrect={false}
				enterKeyHint="search"
				value={queryText}
				onChangeText={setQueryText}
			/>
			{error && <Banner tone="error" message={getErrorMessage(t, error)} />}
			{textlessPageCount > 0 && (
				<>
					<Banner tone="warning" message={t("redaction.textlessPages", { count: textlessPageCount })} />
					<ActionButton
						variant="outlined"
						icon={ScanText}
						label={t("tools.recognition.start")}
						onPress={onRecognizeText}
					/>
				</>
			)}
			{selection.groups.length > 0 && (
				<LabeledSection label={t(isSearching ? "redaction.matches" : "redaction.suggestions")}>
					<CandidateList selection={selection} />
				</LabeledSection>
			)}
			{candidates?.length === 0 && (
				<Typography color="textSecondary" isCentered>
					{t(isSearching ? "redaction.noMatches" : "redaction.noSuggestions")}
				</Typography>
			)}
			<ActionButton
				label={count > 0 ? t("redaction.markCount", { count }) : t("redaction.mark")}
				isDisabled={count === 0}
				isLoading={isPending || isPlaceholderData}
				onPress={() => onMark(createCandidateRedactions(selection.selectedCandidates, pages))}
			/>
		</>
	);
}

/** Suggests personal data, or finds every match of a typed phrase, on all pages. */
export function RedactionSearchSheet({
	onClose,
	...formProps
}: RedactionSearchProps & { onClose: () => void }): ReactNode {
	const { t } = useTranslation();
	if (formProps.pages.every(({ ocrText, isTextPending }) => ocrText === "" && !isTextPending)) {
		return (
			<ModalSheet title={t("redaction.find")} description={t("redaction.noText")} onClose={onClose}>
				<ActionButton icon={ScanText} label={t("tools.recognition.start")} onPress={formProps.onRecognizeText} />
			</ModalSheet>
		);
	}
	return (
		<ModalSheet title={t("redaction.find")} onClose={onClose}>
			<RedactionSearchForm {...formProps} />
		</ModalSheet>
	);
}
