import { CONFIDENCE, type Field, type FieldsOf } from "@/domain/extraction/Extraction";
import { formatDayFirst } from "@/domain/extraction/findDates";
import { isPersonalNumber } from "@/domain/extraction/identifiers";
import { parseDate } from "@/domain/text/parseDate";

/**
 * Replaces recognized values with those of the card's QR code: number|old number|name|ddmmyyyy|sex|address|issue date.
 * Any other qrText changes nothing.
 */
export function applyIdCardQr(fields: FieldsOf<"idcard">, qrText: string): FieldsOf<"idcard"> {
	const [idNumber, , name = "", birthDigits = "", , address = ""] = qrText.normalize("NFC").split("|");
	const isoDate = parseDate(birthDigits);
	if (!isPersonalNumber(idNumber) || !isoDate) return fields;
	const replaceValue = (field: Field, value: string): Field =>
		value === "" ? field : { ...field, value, confidence: CONFIDENCE.certain };
	return {
		name: replaceValue(fields.name, name.trim().toUpperCase()),
		idNumber: replaceValue(fields.idNumber, idNumber),
		dateOfBirth: replaceValue(fields.dateOfBirth, formatDayFirst(isoDate)),
		address: replaceValue(fields.address, address.trim()),
	};
}
