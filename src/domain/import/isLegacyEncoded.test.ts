import { isLegacyEncoded } from "./isLegacyEncoded";

test.each([
	["TCVN3", "Céng hßa x· héi chñ nghÜa ViÖt Nam §éc lËp Tù do H¹nh phóc Hîp ®ång thuª nhµ"],
	["VNI", "Coäng hoøa xaõ hoäi chuû nghóa Vieät Nam Ñoäc laäp Töï do Haïnh phuùc"],
])("text in %s is legacy-encoded", (_encoding, text) => {
	expect(isLegacyEncoded(text.split(" "))).toBe(true);
});

test.each([
	["Vietnamese", "Kế toán Hoàng hoàn tất thanh toán hoá đơn, hoãn toàn bộ"],
	["French", "L'élève a reçu « Noël à Paris » où il était déjà allé en août"],
	["German", "Die Größe der Gebäude ändert sich für Bürger in Österreich"],
	["Spanish", "¡Hola! ¿Cuántos años tiene el niño? Mañana irá a España"],
	["English", "Area 25 m² at 30 °C, ½ price £40 © Acme® § 3 ¶ 2"],
])("Unicode text in %s is not legacy-encoded", (_language, text) => {
	expect(isLegacyEncoded(text.split(" "))).toBe(false);
});
