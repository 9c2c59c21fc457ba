import { Platform, type TextInputProps } from "react-native";
import type { FieldFormat } from "@/domain/extraction/fieldFormats";

/** iOS's numeric pad has no minus sign or date separator. */
const DIGITS_AND_SIGNS = Platform.select<TextInputProps>({
	ios: { keyboardType: "numbers-and-punctuation" },
	default: { keyboardType: "numeric" },
});

export const KEYBOARD_PROPS: Record<FieldFormat, TextInputProps> = {
	currency: { autoCapitalize: "characters" },
	date: DIGITS_AND_SIGNS,
	email: { keyboardType: "email-address", autoCapitalize: "none" },
	idNumber: { keyboardType: "number-pad" },
	money: DIGITS_AND_SIGNS,
	phone: { keyboardType: "phone-pad" },
	reference: { autoCapitalize: "characters" },
	taxCode: { keyboardType: "number-pad" },
	text: { autoCapitalize: "words", multiline: true, submitBehavior: "blurAndSubmit" },
	website: { keyboardType: "url", autoCapitalize: "none" },
};
