import { createTestServices } from "@test/createTestServices";
import { importTestPdf, JOB_CONTEXT } from "@test/importTestPdf";
import { sendExportedFile } from "./deliverFile";
import { exportDocument } from "./exportDocument";

const ONE_MINUTE_MS = 60_000;

async function shareProtectedDocument(format) {
	const services = await createTestServices();
	const { id: documentId } = await importTestPdf(services, { password: "mật khẩu" });
	const file = await exportDocument(services, { documentId, format, pageIndexes: [0], name: "Bản sao" }, JOB_CONTEXT);
	jest.useFakeTimers();
	await sendExportedFile(services, file, "share");
	const { files, lifecycle } = services.platform;
	return { lifecycle, deletePath: jest.spyOn(files, "deletePath"), path: file.path };
}

afterEach(() => jest.useRealTimers());

test("a copy without the password is deleted a minute after the share sheet closes", async () => {
	const { deletePath, path } = await shareProtectedDocument("txt");
	jest.advanceTimersByTime(ONE_MINUTE_MS - 1);
	expect(deletePath).not.toHaveBeenCalled();
	jest.advanceTimersByTime(1);
	expect(deletePath).toHaveBeenCalledWith(path);
});

test("the deletion waits while another app is in front", async () => {
	const { deletePath, lifecycle, path } = await shareProtectedDocument("txt");
	lifecycle.setState("background");
	jest.advanceTimersByTime(10 * ONE_MINUTE_MS);
	expect(deletePath).not.toHaveBeenCalled();
	lifecycle.setState("active");
	expect(deletePath).toHaveBeenCalledWith(path);
});

test("a copy that keeps the password stays for a slow recipient", async () => {
	const { deletePath } = await shareProtectedDocument("pdf");
	jest.advanceTimersByTime(10 * ONE_MINUTE_MS);
	expect(deletePath).not.toHaveBeenCalled();
});
