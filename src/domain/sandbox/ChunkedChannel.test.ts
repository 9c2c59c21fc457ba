import { randomBytes } from "node:crypto";
import { yieldToEventLoop } from "@/lib/cancellation";
import { browserBase64 } from "@/sandbox/browserBase64";
import { ChunkedChannel } from "./ChunkedChannel";

function createChannelPair() {
	const receivedMessages = [];
	const sender = new ChunkedChannel(browserBase64, (text) => receiver.receiveText(text), jest.fn());
	const receiver = new ChunkedChannel(
		browserBase64,
		(text) => sender.receiveText(text),
		(message) => receivedMessages.push(message),
	);
	return { sender, receivedMessages };
}

test("nested and empty byte arrays arrive unchanged", async () => {
	const { sender, receivedMessages } = createChannelPair();
	const message = { title: "Hóa đơn", files: [Uint8Array.of(0, 255), new Uint8Array(), { bytes: Uint8Array.of(7) }] };
	await sender.sendMessage(message);
	expect(receivedMessages).toEqual([message]);
});

test("concurrent messages of several chunks do not interleave", async () => {
	const { sender, receivedMessages } = createChannelPair();
	const messages = [randomBytes(900_000), randomBytes(800_000)];
	await Promise.all(messages.map((message) => sender.sendMessage(message)));
	expect(receivedMessages.map((bytes, index) => messages[index].equals(bytes))).toEqual([true, true]);
});

test("the second chunk waits for the acknowledgement of the first", async () => {
	const frameTypes = [];
	const channel = new ChunkedChannel(browserBase64, (text) => frameTypes.push(JSON.parse(text).type), jest.fn());
	channel.sendMessage(new Uint8Array(900_000));
	await yieldToEventLoop();
	expect(frameTypes).toEqual(["header", "chunk"]);
});
