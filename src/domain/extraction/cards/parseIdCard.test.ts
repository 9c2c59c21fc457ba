import { createOcrBlocks } from "@test/createOcrBlocks";
import { getFieldValues } from "@/domain/extraction/Extraction";
import { extractFields } from "@/domain/extraction/extractFields";

const ADDRESS = "12 Hoa Sữa\nBa Đình, Hà Nội";
const VALUES = {
	name: "LÊ MINH AN",
	idNumber: "001190012345",
	dateOfBirth: "15/08/1990",
	address: "12 Hoa Sữa, Ba Đình, Hà Nội",
};
const CHIP_CARD = `Số / No.: 001190012345
Họ và tên / Full name:
LÊ MINH AN
Ngày sinh / Date of birth: 15/08/1990
Quê quán / Place of origin:
Gia Lâm, Hà Nội
Nơi thường trú / Place of residence: 12 Hoa Sữa
Có giá trị đến: 15/08/2030
Date of expiry    Ba Đình, Hà Nội`;

test.each([
	[
		"12-digit CMND",
		[
			`Số: 001190012345\nHọ và tên khai sinh:\nLÊ MINH AN\nNgày, tháng, năm sinh: 15/08/1990\nNơi thường trú: ${ADDRESS}`,
		],
	],
	[
		"barcode CCCD",
		[`Số: 001190012345\nHọ và tên: LÊ MINH AN\nNgày, tháng, năm sinh: 15/08/1990\nNơi thường trú: ${ADDRESS}`],
	],
	["chip CCCD", [CHIP_CARD]],
	[
		"2024 card, back first,",
		[
			`Nơi cư trú / Place of residence: ${ADDRESS}\nNgày, tháng, năm cấp / Date of issue:\n12/09/2024`,
			"001190012345\nHọ, chữ đệm và tên khai sinh / Full name:\nLÊ MINH AN\nNgày, tháng, năm sinh:\n15/08/1990",
		],
	],
])("a %s is read", (_, pages) => {
	expect(getFieldValues(extractFields("idcard", pages))).toEqual(VALUES);
});

test("a 9-digit CMND is read", () => {
	const text = `SỐ 012345678\nHọ tên: LÊ MINH AN\nSinh ngày 15-08-1990\nNơi ĐKHK thường trú: ${ADDRESS}`;
	expect(getFieldValues(extractFields("idcard", [text]))).toEqual({ ...VALUES, idNumber: "012345678" });
});

test("a birth year that contradicts the number needs review", () => {
	const { dateOfBirth } = extractFields("idcard", [CHIP_CARD.replace("1990", "1996")]);
	expect(dateOfBirth).toMatchObject({ value: "15/08/1996", confidence: 0.45 });
});

test("the QR code replaces recognized values", () => {
	const qrText = "001190012345||Lê Minh An|15081990|Nữ|12 Hoa Sữa, Ba Đình, Hà Nội|20062022";
	expect(getFieldValues(extractFields("idcard", ["Họ tên: LE MLNH AN"], qrText))).toEqual(VALUES);
});

test("an unrelated QR code is ignored", () => {
	expect(getFieldValues(extractFields("idcard", [CHIP_CARD], "https://example.com"))).toEqual(VALUES);
});

test("a name that wraps is read whole", () => {
	expect(extractFields("idcard", ["Họ và tên: CÔNG TẰNG TÔN NỮ\nNGỌC ÁNH"]).name.value).toBe(
		"CÔNG TẰNG TÔN NỮ NGỌC ÁNH",
	);
});

test("an address of three lines is read whole", () => {
	expect(extractFields("idcard", ["Nơi cư trú: Lô B,\nKhu phố 5,\nAn Phú, Thủ Đức"]).address.value).toBe(
		"Lô B, Khu phố 5, An Phú, Thủ Đức",
	);
});

test("a surname that lost a diacritic is restored for review", () => {
	expect(extractFields("idcard", ["Họ tên: NGUYÊN THẢO NGUYÊN"]).name).toMatchObject({
		value: "NGUYỄN THẢO NGUYÊN",
		confidence: 0.45,
	});
});

test.each([
	["a misspelled word", "12 Hoa Sữa, Dịch Vọnq, Hà Nội"],
	["no province", "12 Hoa Sữa, Dịch Vọng, Cầu Giấy"],
])("an address with %s needs review", (_, address) => {
	expect(extractFields("idcard", [`Nơi cư trú: ${address}`]).address.confidence).toBe(0.45);
});

test("an illegible expiry date to the left of the address is not part of it", () => {
	const ocrBlocks = createOcrBlocks(
		`${" ".repeat(20)}Nơi thường trú: 12 Hoa Sữa\n${"Dafe ot cxpirv".padEnd(20)}Ba Đình, Hà Nội`,
	);
	expect(extractFields("idcard", [{ ocrBlocks }]).address.value).toBe(VALUES.address);
});

test("the issuer's title on the back is not the address label", () => {
	const back = "CỤC TRƯỞNG CỤC CẢNH SÁT\nĐKQL CƯ TRÚ VÀ DLQG VỀ DÂN CƯ";
	expect(extractFields("idcard", [CHIP_CARD, back]).address.value).toBe(VALUES.address);
});

test("the machine-readable zone corrects a misread number", () => {
	const pages = [CHIP_CARD.replace("012345", "072345"), "IDVNM1900123453001190012345<<4"];
	expect(extractFields("idcard", pages).idNumber.value).toBe("001190012345");
});

test("a date in the machine-readable zone that fails its check digit is ignored", () => {
	const pages = [CHIP_CARD, "9008187F3008155VNM<<<<<<<<<<<4"];
	expect(extractFields("idcard", pages).dateOfBirth.value).toBe("15/08/1990");
});

test("the machine-readable zone gives the date of birth without the front", () => {
	expect(extractFields("idcard", ["9008157F3008155VNM<<<<<<<<<<<4"]).dateOfBirth.value).toBe("15/08/1990");
});

test.each([
	["NGUYỄN VĂN ANH", "NGUYEN<<VAN<AN<<<<<<<<<<<<<<<<", 0.45],
	["NGUYỄN HOÀNG PHƯƠNG THẢO NGUYÊN", "NGUYEN<<HOANG<PHUONG<THAO<NGUY", 0.95],
])("the name %s with the machine-readable line %s has confidence %d", (name, line, expected) => {
	expect(extractFields("idcard", [`Họ và tên: ${name}`, line]).name.confidence).toBe(expected);
});
