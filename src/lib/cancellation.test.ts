import { CancellationError, yieldToEventLoop } from "./cancellation";

test("an abort ends a yield while timers are paused", async () => {
	jest.useFakeTimers();
	const controller = new AbortController();
	const yielding = yieldToEventLoop(controller.signal);
	controller.abort();
	await expect(yielding).rejects.toThrow(CancellationError);
});
