import { useState } from "react";
import type { Page } from "@/domain/document";
import { detectLanguage } from "@/domain/translation/detectLanguage";
import type { Language, LanguagePair } from "@/domain/translation/languages";
import { useUiLanguage } from "@/i18n/useUiLanguage";
import { useSetting } from "@/stores/settingsStore";

function suggestPair(pages: readonly Page[], preferredTargets: readonly Language[]): LanguagePair {
	const from = detectLanguage(pages.map((page) => page.ocrText).join("\n")) ?? "vi";
	return { from, to: preferredTargets.find((language) => language !== from) ?? (from === "en" ? "vi" : "en") };
}

/** Starts with the document's language as the source, and the last chosen target or the app's language as the target. */
export function useLanguagePair(pages: readonly Page[]): [LanguagePair, (pair: LanguagePair) => void] {
	const uiLanguage = useUiLanguage();
	const [lastTarget, setLastTarget] = useSetting("translationTarget");
	const [pair, setPair] = useState(() => suggestPair(pages, [lastTarget ?? uiLanguage, uiLanguage]));

	function changePair(newPair: LanguagePair): void {
		setPair(newPair);
		setLastTarget(newPair.to);
	}
	return [pair, changePair];
}
