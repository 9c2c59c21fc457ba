import Copy from "lucide-react-native/icons/copy";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { LoadedDocument } from "@/components/documents/DocumentLoader";
import { useCopyText } from "@/components/documents/useCopyText";
import { getErrorMessage } from "@/components/errors/getErrorMessage";
import { Banner } from "@/components/ui/Banner";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { LoadingIndicator } from "@/components/ui/LoadingIndicator";
import { RoundButton } from "@/components/ui/RoundButton";
import { Screen, ScreenFooter } from "@/components/ui/Screen";
import { TopBar } from "@/components/ui/TopBar";
import type { LanguagePair } from "@/domain/translation/languages";
import { getTranslatedText, isTranslated } from "@/domain/translation/TranslationPage";
import { useDocumentTranslation } from "../hooks/useDocumentTranslation";
import { useLanguagePair } from "../hooks/useLanguagePair";
import { LanguageBar } from "./LanguageBar";
import { SaveButton } from "./SaveButton";
import { TranslateButton } from "./TranslateButton";
import { TranslationList } from "./TranslationList";
import { TranslationProgress } from "./TranslationProgress";

type TranslationViewProps = LoadedDocument & { initialPageIndex: number };

/** Translates from the page on screen, so a chapter of a long book does not wait for the pages before it. */
export function TranslationView({ initialPageIndex, ...loadedDocument }: TranslationViewProps): ReactNode {
	const { t } = useTranslation();
	const copyText = useCopyText();
	const { document } = loadedDocument;
	const [pair, setPair] = useLanguagePair(loadedDocument.pages);
	const { pages, job, stage, startTranslation } = useDocumentTranslation(loadedDocument, pair);
	const [visiblePageIndex, setVisiblePageIndex] = useState(initialPageIndex);
	const translatedPages = pages?.filter(isTranslated) ?? [];
	const hasTranslation = translatedPages.some((page) => page.blocks.length > 0);
	const remainingPages = pages?.filter((page) => !isTranslated(page)) ?? [];
	const nextPage = remainingPages.find((page) => page.pageIndex >= visiblePageIndex) ?? remainingPages.at(0);

	function changePair(newPair: LanguagePair): void {
		job.dismissFailure();
		setPair(newPair);
	}

	function getStartLabel(pageNumber: number): string {
		if (hasTranslation) return t("translate.resume", { pageNumber });
		return pageNumber === 1 ? t("translate.start") : t("translate.startAtPage", { pageNumber });
	}

	return (
		<Screen>
			<TopBar center={document.title}>
				<RoundButton
					icon={Copy}
					label={t("translate.copyAll")}
					isDisabled={!hasTranslation}
					onPress={() => copyText(getTranslatedText(translatedPages))}
				/>
			</TopBar>
			<LanguageBar pair={pair} isDisabled={job.isActive} onChange={changePair} />
			{pages ? (
				<TranslationList
					pages={pages}
					pair={pair}
					isTranslating={job.isActive}
					pageIndex={visiblePageIndex}
					onPageIndexChange={setVisiblePageIndex}
				/>
			) : (
				<LoadingIndicator />
			)}
			<ScreenFooter>
				{job.state?.status === "failed" && <Banner tone="error" message={getErrorMessage(t, job.state.error)} />}
				{job.isActive ? (
					<TranslationProgress job={job} stage={stage} />
				) : (
					<ButtonRow>
						{hasTranslation && <SaveButton document={document} language={pair.to} pages={translatedPages} />}
						{nextPage && (
							<TranslateButton
								pair={pair}
								label={getStartLabel(nextPage.pageIndex + 1)}
								onStart={() => startTranslation(nextPage.pageIndex)}
							/>
						)}
					</ButtonRow>
				)}
			</ScreenFooter>
		</Screen>
	);
}
