import { createTestServices } from "@test/createTestServices";
import { fireLayoutEvents } from "@test/fireLayoutEvents";
import { importTestPdf } from "@test/importTestPdf";
import { renderApp } from "@test/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

const UNLOCK_TIMEOUT_MS = 30_000;

async function openProtectedPdfInReader() {
	const services = await createTestServices();
	await importTestPdf(services, { pageTexts: ["Điều 1", "Điều 2"], password: "mật khẩu" });
	await renderApp(services.platform);
	await fireLayoutEvents();
	await fireEvent.press(await screen.findByText("Hợp đồng"));
	await fireEvent.changeText(await screen.findByLabelText("Password"), "mật khẩu");
	await fireEvent.press(screen.getByText("Open"));
	await screen.findByLabelText("Next page", {}, { timeout: UNLOCK_TIMEOUT_MS });
	await fireLayoutEvents();
	await fireEvent(screen.getByLabelText(/^Read page 1/), "accessibilityAction");
	return screen.findByTestId("pdfView");
}

test("PdfView receives the password of a protected PDF", async () => {
	expect((await openProtectedPdfInReader()).props.password).toBe("mật khẩu");
});

test("the reader stays open without PdfView if that fails", async () => {
	await fireEvent(await openProtectedPdfInReader(), "error", new Error("Load pdf failed"));
	expect(screen.queryByTestId("pdfView")).toBeNull();
	expect(screen.getByLabelText("Full-screen reader")).toBeOnTheScreen();
});
