import { constants, deflateSync } from "node:zlib";
import { PDFContext } from "@cantoo/pdf-lib";
import { decodeLatin1, decodeStream } from "./streams";

function createFlateStream(bytes, entries = {}) {
	return PDFContext.create().stream(new Uint8Array(bytes), { Filter: "FlateDecode", ...entries });
}

test("a Flate stream without a final block is decoded", () => {
	const stream = createFlateStream(deflateSync("/Photo Do", { finishFlush: constants.Z_SYNC_FLUSH }));
	expect(decodeLatin1(decodeStream(stream))).toBe("/Photo Do");
});

test("each PNG filter type is reversed", () => {
	const rows = Uint8Array.of(0, 1, 2, 1, 3, 1, 2, 2, 2, 3, 5, 2, 4, 2, 1);
	const stream = createFlateStream(deflateSync(rows), { DecodeParms: { Predictor: 15, Columns: 2 } });
	expect([...decodeStream(stream)]).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
});

test("invalid Flate data is reported as pdfDamaged", () => {
	expect(() => decodeStream(createFlateStream([0x78, 0x9c, 0xff, 0xff]))).toThrow(
		expect.objectContaining({ code: "pdfDamaged" }),
	);
});

test("a stream that inflates beyond 64 MiB is reported as pdfDamaged", () => {
	const stream = createFlateStream(deflateSync(new Uint8Array(65 * 1024 * 1024), { level: 1 }));
	expect(() => decodeStream(stream)).toThrow(expect.objectContaining({ code: "pdfDamaged" }));
});
