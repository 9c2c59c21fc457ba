type MessageTree = { [key: string]: string | MessageTree };

type VietnameseMessages<English> = {
	[Key in keyof English as Exclude<Key, `${string}_one`>]: English[Key] extends string
		? string
		: VietnameseMessages<English[Key]>;
};

/**
 * Requires a Vietnamese text for every English key.
 * A plural uses the bare key for the general form and `key_one` for the English singular. Hermes has no
 * Intl.PluralRules, and only this spelling resolves correctly in both languages under i18next's fallback rule.
 */
export function defineMessages<English extends MessageTree>(messages: {
	en: English;
	vi: NoInfer<VietnameseMessages<English>>;
}): { en: English; vi: VietnameseMessages<English> } {
	return messages;
}
