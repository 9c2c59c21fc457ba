import { AppError } from "@/domain/AppError";
import { createPhotoImportTask } from "./createPhotoImportTask";

const CONTEXT = { signal: new AbortController().signal, reportProgress: () => {} };
const FILES = ["a.jpg", "b.jpg", "c.jpg"].map((name) => ({ uri: name, name, mimeType: "image/jpeg", sizeBytes: 1000 }));

function failOnSecondCall(code) {
	return jest.fn().mockResolvedValueOnce(undefined).mockRejectedValueOnce(new AppError(code, "Test failure"));
}

test("an unreadable photo does not stop the later ones", async () => {
	const results = await createPhotoImportTask(FILES, failOnSecondCall("photoUnreadable"))(CONTEXT);
	expect(results.map((result) => result.skipReason)).toEqual([null, "unreadable", null]);
});

test("a photo above 100 MB is skipped", async () => {
	const [result] = await createPhotoImportTask([{ ...FILES[0], sizeBytes: 100_000_001 }], jest.fn())(CONTEXT);
	expect(result.skipReason).toBe("tooLarge");
});

test("a retry after a full disk continues at the failed photo", async () => {
	const addFile = failOnSecondCall("lowStorage");
	const runTask = createPhotoImportTask(FILES, addFile);
	await expect(runTask(CONTEXT)).rejects.toMatchObject({ code: "lowStorage" });
	await runTask(CONTEXT);
	expect(addFile.mock.calls.map(([file]) => file.name)).toEqual(["a.jpg", "b.jpg", "b.jpg", "c.jpg"]);
});
