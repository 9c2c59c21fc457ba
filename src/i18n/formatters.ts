import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { vi } from "date-fns/locale/vi";
import type { UiLanguage } from "./languages";

const DATE_LOCALES = { en: enGB, vi };
const DATE_PATTERNS = {
	dayMonth: { en: "d MMM", vi: "dd/MM" },
	date: { en: "d MMM yyyy", vi: "dd/MM/yyyy" },
	dateTime: { en: "d MMM yyyy, HH:mm", vi: "dd/MM/yyyy HH:mm" },
	monthYear: { en: "MMMM yyyy", vi: "'Tháng' M, yyyy" },
};

export function formatDate(date: Date, style: keyof typeof DATE_PATTERNS, language: UiLanguage): string {
	return format(date, DATE_PATTERNS[style][language], { locale: DATE_LOCALES[language] });
}

/** Uses decimal units, as the phone's own storage settings do. */
export function formatFileSize(sizeBytes: number, language: UiLanguage): string {
	const kilobytes = Math.ceil(sizeBytes / 1000);
	if (kilobytes < 1000) return `${kilobytes} KB`;
	return `${(kilobytes / 1000).toLocaleString(language, { maximumFractionDigits: 1 })} MB`;
}
