import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/ui/ActionButton";
import { Banner } from "@/components/ui/Banner";
import { LabeledSection } from "@/components/ui/LabeledSection";
import { ModalSheet } from "@/components/ui/ModalSheet";
import type { Annotation } from "@/domain/annotation/Annotation";
import { findRepetitions, type MarkedPages } from "@/services/annotation/findRedactionCandidates";
import { useServices } from "@/stores/ServicesContext";
import { createCandidateRedactions, isCode } from "../candidateGroups";
import { useCandidateSelection } from "../hooks/useCandidateSelection";
import { CandidateList } from "./CandidateList";

type RedactionReviewProps = MarkedPages & {
	onConfirm: (addedRedactions: Annotation[]) => void;
	onClose: () => void;
};

/** Confirms a redaction and offers the places that repeat its values. Codes, which the user cannot read, are preselected. */
export function RedactionReviewSheet({ pages, annotations, onConfirm, onClose }: RedactionReviewProps): ReactNode {
	const { t } = useTranslation();
	const services = useServices();
	const {
		data: repetitions = [],
		isPending,
		isError,
	} = useQuery({
		queryKey: ["redactionRepetitions", annotations],
		queryFn: ({ signal }) => findRepetitions(services, { pages, annotations }, signal),
		enabled: !pages.some((page) => page.isTextPending),
	});
	const selection = useCandidateSelection(repetitions, isCode);
	return (
		<ModalSheet title={t("redaction.reviewTitle")} description={t("redaction.reviewDescription")} onClose={onClose}>
			{isError && <Banner tone="warning" message={t("redaction.checkFailed")} />}
			{repetitions.length > 0 && (
				<LabeledSection label={t("redaction.repetitions")}>
					<CandidateList selection={selection} />
				</LabeledSection>
			)}
			<ActionButton
				label={t(isPending ? "redaction.checking" : "redaction.confirm")}
				isLoading={isPending}
				onPress={() => onConfirm(createCandidateRedactions(selection.selectedCandidates, pages))}
			/>
			<ActionButton variant="outlined" label={t("common.cancel")} onPress={onClose} />
		</ModalSheet>
	);
}
