import { CONFIDENCE, type Field, type FieldsOf, MISSING_FIELD, OMITTED_FIELD } from "@/domain/extraction/Extraction";
import { ESTABLISHMENT, LEGAL_FORM } from "@/domain/extraction/organizationNames";
import { createField, getFoldedText, getText, listSegments, type Row, type Span } from "@/domain/extraction/Row";
import { isAllCapitals } from "@/domain/layout/textPatterns";
import { findMaximum } from "@/lib/sequences";
import { findInternetAddresses, getDomainName } from "./findInternetAddresses";
import { findPhone } from "./findPhone";

const HONORIFIC = /^(?:(?:ths|ts|pgs|gs|bs|ls|ks|kts|ds|ck[i12]+|mr|mrs|ms|dr)\b[. ]+)+/;
const SURNAME =
	/\b(nguyen|tran|le|pham|hoang|huynh|phan|vu|vo|dang|bui|do|ho|ngo|duong|ly|dinh|doan|trinh|truong|luong|lam|mai|dao|cao|ha|luu|ta|chu|to|thai|vuong|phung|quach|ton|kieu|la|lai)\b/;
const JOB_TITLE =
	/giam doc|truong (phong|khoa|nhom|ban|van phong)|chu tich|nhan vien|chuyen vien|ke toan|ky su|kien truc su|luat su|bac si|tu van|kinh doanh|quan ly|\b(ceo|cto|cfo|founder|director|manager|engineer|designer|executive|sales|consultant|officer|head)\b/;
const PERSON_NAME = /^\p{Lu}[\p{L}'.]*( \(?\p{Lu}[\p{L}'.]*\)?){1,4}$/u;

/** Counts the signs that segments[index] is the holder's name. */
function scoreName(segments: readonly Span[], index: number, email: string): number {
	const text = getFoldedText(segments[index]);
	const mailbox = email.split("@")[0];
	return [
		HONORIFIC.test(text) || /^(anh|chi|ong|ba|co) /.test(text),
		SURNAME.test(text),
		!isAllCapitals(getText(segments[index])),
		text.split(" ").some((word) => word.length > 2 && mailbox.includes(word)),
		segments.slice(index + 1, index + 2).some((next) => JOB_TITLE.test(getFoldedText(next))),
	].filter(Boolean).length;
}

function findName(segments: readonly Span[], email: string): Field {
	const candidates = segments.flatMap((segment, index) => {
		const text = getFoldedText(segment);
		const span = { ...segment, start: segment.start + (HONORIFIC.exec(text)?.[0].length ?? 0) };
		const isOtherText = [LEGAL_FORM, ESTABLISHMENT, JOB_TITLE].some((pattern) => pattern.test(text));
		return PERSON_NAME.test(getText(span)) && !isOtherText ? [{ span, score: scoreName(segments, index, email) }] : [];
	});
	if (candidates.length === 0) return MISSING_FIELD;
	const { span, score } = findMaximum(candidates, (candidate) => candidate.score);
	return createField(getText(span), score >= 2 ? CONFIDENCE.likely : CONFIDENCE.uncertain, span);
}

function findCompany(segments: readonly Span[], name: string, domainName: string): Field {
	const candidates = segments.filter(
		(span) => !/[:@]|\w\.(com|vn)/.test(getFoldedText(span)) && getText(span) !== name,
	);
	const span =
		candidates.find((other) => LEGAL_FORM.test(getFoldedText(other))) ??
		candidates.find((other) => domainName !== "" && getFoldedText(other).replace(/\W/g, "").includes(domainName)) ??
		candidates.find((other) => ESTABLISHMENT.test(getFoldedText(other)));
	if (span) return createField(getText(span), CONFIDENCE.likely, span);
	const heading = candidates.find((other) => isAllCapitals(getText(other)) && !JOB_TITLE.test(getFoldedText(other)));
	return heading ? createField(getText(heading), CONFIDENCE.uncertain, heading) : OMITTED_FIELD;
}

export function parseBusinessCard(rows: readonly Row[]): FieldsOf<"bizcard"> {
	const segments = listSegments(rows);
	const { email, website } = findInternetAddresses(rows);
	const name = findName(segments, email.value);
	const company = findCompany(segments, name.value, getDomainName(website.value || email.value));
	return { name, company, phone: findPhone(rows), email, website };
}
