import { addTestDocument } from "@test/addTestDocument";
import { createTestServices } from "@test/createTestServices";
import { fireLayoutEvents } from "@test/fireLayoutEvents";
import { createInvoiceText } from "@test/invoiceTexts";
import { renderApp } from "@test/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";
import { storeInvoiceExtraction } from "@/services/extraction/automaticExtraction";

async function openInvoices(texts) {
	const services = await createTestServices();
	for (const text of texts) {
		await storeInvoiceExtraction(services, (await addTestDocument(services, { pageTexts: [text] })).id);
	}
	const app = await renderApp(services.platform);
	await fireLayoutEvents();
	await fireEvent.press(await screen.findByText("Extracted data"));
	await fireEvent.press(await screen.findByText(/to review/));
	await screen.findByText("Check the details");
	return app;
}

test("a typed total that does not add up is warned about", async () => {
	await openInvoices([createInvoiceText()]);
	await fireEvent.changeText(screen.getByLabelText("Total"), "1.400.000");
	expect(await screen.findByText(/add up to 1\.350\.000.₫, not to the total/)).toBeOnTheScreen();
});

test("a second copy of an invoice is warned about", async () => {
	await openInvoices([createInvoiceText(), createInvoiceText()]);
	expect(await screen.findByText(/You already have this invoice/)).toBeOnTheScreen();
});

test("an invalid date is not saved", async () => {
	await openInvoices([createInvoiceText()]);
	await fireEvent.changeText(screen.getByLabelText("Date"), "31/02/2026");
	await fireEvent.press(screen.getByText("Save"));
	expect(await screen.findByText(/Enter a valid date/)).toBeOnTheScreen();
});

test("leaving with typed changes asks first", async () => {
	await openInvoices([createInvoiceText()]);
	await fireEvent.changeText(screen.getByLabelText("Total"), "1.400.000");
	await fireEvent.press(screen.getByLabelText("Back"));
	expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

test("the list's sum shows a saved correction", async () => {
	await openInvoices([createInvoiceText()]);
	await fireEvent.changeText(screen.getByLabelText("Total"), "1,400,000");
	await fireEvent.press(screen.getByText("Save"));
	expect(await screen.findByRole("heading", { name: /1\.400\.000/ })).toBeOnTheScreen();
});

test("a double tap on Save and next does not save the next invoice", async () => {
	await openInvoices([createInvoiceText(), createInvoiceText({ number: "Số: 00000314" })]);
	jest.useFakeTimers();
	await fireEvent.press(screen.getByText("Save and next"));
	expect(await screen.findByRole("button", { name: "Save" })).toBeDisabled();
	jest.useRealTimers();
});
