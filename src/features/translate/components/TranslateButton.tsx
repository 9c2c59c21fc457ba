import { type ReactNode, useEffect, useState } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import type { LanguagePair } from "@/domain/translation/languages";
import { useTranslationModels } from "@/stores/translationHooks";
import { DownloadSheet } from "./DownloadSheet";

type TranslateButtonProps = { pair: LanguagePair; label: string; onStart: () => void };

/** Calls onStart once both languages are ready, after a download prompt if they are not. */
export function TranslateButton({ pair, label, onStart }: TranslateButtonProps): ReactNode {
	const models = useTranslationModels();
	const [isRequested, setIsRequested] = useState(false);
	const languages = [pair.from, pair.to];
	const isReady = languages.every((language) => models[language].state === "ready");

	useEffect(() => {
		if (!isRequested || !isReady) return;
		setIsRequested(false);
		onStart();
	}, [isRequested, isReady, onStart]);

	return (
		<>
			<ActionButton label={label} onPress={() => setIsRequested(true)} />
			{isRequested && !isReady && <DownloadSheet languages={languages} onClose={() => setIsRequested(false)} />}
		</>
	);
}
