import { getFieldValues } from "@/domain/extraction/Extraction";
import { extractFields } from "@/domain/extraction/extractFields";

function parseValues(text) {
	return getFieldValues(extractFields("bizcard", [text]));
}

test("a card without labels is read", () => {
	expect(
		parseValues("CÔNG TY TNHH LAM GIANG\nThS. Trần Thu Hà\nGiám đốc\n0903 555 018\nha@example.com\nexample.com"),
	).toEqual({
		name: "Trần Thu Hà",
		company: "CÔNG TY TNHH LAM GIANG",
		phone: "0903555018",
		email: "ha@example.com",
		website: "example.com",
	});
});

test.each([
	["the mobile precedes the landline", "Tel: (024) 3555 0100\nM: +84 (0) 903 555 018", "0903555018"],
	["a tax code below its label is skipped", "Mã số thuế\n0309876543\nTel: 024 3555 0100", "02435550100"],
	["an account at a named bank is skipped", "TK Sacombank: 0501234567\nTel: 024 3555 0100", "02435550100"],
	["a job title is not an account label", "Account Manager  0903 555 018", "0903555018"],
	["a fax number is skipped", "Fax: 024 3555 0101 - Tel: 024 3555 0100", "02435550100"],
	["a shared telephone and fax line counts", "Tel/Fax: 024 3555 0100", "02435550100"],
	["an unlabelled tax code is skipped", "0317654322\n0903 555 018", "0903555018"],
	["the holder's mobile precedes a mobile hotline", "Hotline: 0888 555 010\nM: 0903 555 018", "0903555018"],
	["a tax code is skipped", "MST: 0317654322\nHotline: 1900 5550", "19005550"],
])("%s", (_, text, expectedPhone) => {
	expect(parseValues(text).phone).toBe(expectedPhone);
});

test("the domain of an email address is not a website", () => {
	expect(parseValues("Email: thu.ha.design@example.com.vn").website).toBe("");
});

test("nearly equal domains need review", () => {
	expect(extractFields("bizcard", ["ha@example.com\nwww.exampIe.com"]).website.confidence).toBe(0.45);
});

test.each(["E.ha@example.com", "thu. ha@example.com", "hà@example.com", "ha@example.corn"])(
	"the email address in %j needs review",
	(text) => {
		expect(extractFields("bizcard", [text]).email.confidence).toBe(0.45);
	},
);

test("the letters of a mailbox are not replaced by digits", () => {
	expect(parseValues("Email: loi.1990@example.com").email).toBe("loi.1990@example.com");
});

test("an email address that wraps after the at sign is read whole", () => {
	expect(parseValues("Email: thuha@\nexample.com").email).toBe("thuha@example.com");
});

test.each(["http:/Awww.example.com", "ww.example.com", "w.example.com", "www,example,com"])(
	"the website is read from %j",
	(text) => {
		expect(parseValues(text).website).toBe("example.com");
	},
);

test("a landline needs review if the mobile number has lost a digit", () => {
	expect(extractFields("bizcard", ["Tel: 024 3555 0100\nMobile: 0903 555 01"]).phone.confidence).toBe(0.45);
});

test("a second address after a comma is not part of the email address", () => {
	expect(parseValues("Email: ha@example.com, info@example.com").email).toBe("ha@example.com");
});

test("a second address after a comma is not part of the website", () => {
	expect(parseValues("www.example.vn, shop.example.vn").website).toBe("example.vn");
});

test("a comma before the country code is read as a dot", () => {
	expect(parseValues("ha@example.com, vn").email).toBe("ha@example.com.vn");
});
