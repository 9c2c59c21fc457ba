import { detectLanguage } from "./detectLanguage";

test.each([
	["Vui lòng ký hợp đồng.", "vi"],
	["Please send the signed contract to Trần Thu Hà by the end of the month.", "en"],
	["请签署合同。", "zh"],
	["契約書に署名してください。", "ja"],
	["계약서에 서명해 주세요.", "ko"],
	["Veuillez signer le contrat.", "fr"],
	["Por favor, firme el contrato.", "es"],
	["Bitte unterschreiben Sie den Vertrag.", "de"],
	["1.250.000", null],
])("%s is detected as %s", (text, expected) => {
	expect(detectLanguage(text)).toBe(expected);
});
