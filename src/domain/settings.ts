import { z } from "zod";
import { UI_LANGUAGES } from "@/i18n/languages";
import { captureModeSchema } from "./document";
import { languageSchema } from "./translation/languages";

export const themeSettingSchema = z.enum(["system", "light", "dark", "amoled"]);
export type ThemeSetting = z.infer<typeof themeSettingSchema>;

export const sortOrderSchema = z.enum(["newest", "oldest", "title", "size"]);
export type SortOrder = z.infer<typeof sortOrderSchema>;

export const settingsSchema = z.object({
	/** Null follows the device's language. */
	uiLang: z.enum(UI_LANGUAGES).nullable().catch(null),
	theme: themeSettingSchema.catch("system"),
	dynamicColor: z.boolean().catch(false),
	defaultMode: captureModeSchema.catch("document"),
	autoCapture: z.boolean().catch(false),
	sortOrder: sortOrderSchema.catch("newest"),
	/** The most recently chosen target language. */
	translationTarget: languageSchema.nullable().catch(null),
});
export type Settings = z.infer<typeof settingsSchema>;
