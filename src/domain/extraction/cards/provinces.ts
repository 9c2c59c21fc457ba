import { foldText } from "@/domain/text/foldText";

/** Includes the provinces that were merged in 2025, because cards keep the address at the time of issue. */
const PROVINCES = `
	an giang, bac giang, bac kan, bac lieu, bac ninh, ben tre, binh dinh, binh duong, binh phuoc, binh thuan, ca mau,
	can tho, cao bang, da nang, dak lak, dak nong, dien bien, dong nai, dong thap, gia lai, ha giang, ha nam, ha noi,
	ha tinh, hai duong, hai phong, hau giang, hcm, ho chi minh, hoa binh, hue, hung yen, khanh hoa, kien giang, kon tum,
	lai chau, lam dong, lang son, lao cai, long an, nam dinh, nghe an, ninh binh, ninh thuan, phu tho, phu yen,
	quang binh, quang nam, quang ngai, quang ninh, quang tri, soc trang, son la, tay ninh, thai binh, thai nguyen,
	thanh hoa, tien giang, tra vinh, tuyen quang, vinh long, vinh phuc, vung tau, yen bai`
	.split(",")
	.map((name) => name.trim());

/** Returns the folded name of the province that address ends with. */
export function findProvince(address: string): string | undefined {
	const foldedAddress = foldText(address);
	return PROVINCES.find((province) => foldedAddress.endsWith(province));
}
