import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconBadge } from "@/components/ui/IconBadge";
import { ScreenContent } from "@/components/ui/Screen";
import { ScreenHeading } from "@/components/ui/ScreenHeading";
import { StatusMessage } from "@/components/ui/StatusMessage";
import type { Page } from "@/domain/document";
import type { Answer } from "@/domain/retrieval/PassageIndex";
import type { DocumentPassage } from "@/services/search/indexPassages";
import { AnswerCard } from "./AnswerCard";

type AnswerListProps = { question: string; answers: Answer<DocumentPassage>[]; pages: Page[] };

export function AnswerList({ question, answers, pages }: AnswerListProps): ReactNode {
	const { t } = useTranslation();
	if (answers.length === 0) {
		return (
			<StatusMessage
				illustration={<IconBadge icon={SearchX} tone="primary" size="display" />}
				title={t("qa.noMatchTitle")}
				description={t("qa.noMatchDescription")}
			/>
		);
	}
	return (
		<ScreenContent key={question}>
			<ScreenHeading metadata={t("qa.answerCount", { count: answers.length })} title={question} />
			{answers.map(({ passage, ranges }) => (
				<AnswerCard
					key={`${passage.pageIndex}:${passage.start}`}
					passage={passage}
					ranges={ranges}
					page={pages[passage.pageIndex]}
				/>
			))}
		</ScreenContent>
	);
}
