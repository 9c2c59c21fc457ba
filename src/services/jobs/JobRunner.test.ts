import { FakeLifecycle } from "@test/fakes/FakeLifecycle";
import { MemoryFileStorage } from "@test/fakes/MemoryFileStorage";
import { CancellationError, yieldToEventLoop } from "@/lib/cancellation";
import { JobRunner } from "./JobRunner";

function createRunner() {
	const files = new MemoryFileStorage();
	const lifecycle = new FakeLifecycle();
	return { files, lifecycle, runner: new JobRunner({ files, lifecycle }) };
}

async function runUntilCancelled({ signal }) {
	while (true) await yieldToEventLoop(signal);
}

test("a repeated request starts no second job", async () => {
	const { runner } = createRunner();
	const request = { key: "save", documentIds: [], runTask: jest.fn(async () => "saved") };
	await Promise.all([runner.runJob(request), runner.runJob(request)]);
	expect(request.runTask).toHaveBeenCalledTimes(1);
});

test("a job fails when less than 20 MB is free", async () => {
	const { runner, files } = createRunner();
	files.freeBytes = 19_999_999;
	const result = runner.runJob({ key: "save", documentIds: [], runTask: async () => "saved" });
	await expect(result).rejects.toMatchObject({ code: "lowStorage" });
});

test("a write that fills the disk is reported as low storage", async () => {
	const { runner, files } = createRunner();
	files.injectFault("fullDisk", 0);
	const result = runner.runJob({ key: "save", documentIds: [], runTask: () => files.writeText("page.txt", "text") });
	await expect(result).rejects.toMatchObject({ code: "lowStorage" });
});

test("the screen stays awake while a job runs", async () => {
	const { runner, lifecycle } = createRunner();
	expect(await runner.runJob({ key: "save", documentIds: [], runTask: async () => lifecycle.isKeptAwake })).toBe(true);
});

test("cancelling a document's jobs stops its running job", async () => {
	const { runner } = createRunner();
	const result = runner.runJob({ key: "compress", documentIds: ["first"], runTask: runUntilCancelled });
	await yieldToEventLoop();
	await runner.cancelDocumentJobs("first");
	await expect(result).rejects.toBeInstanceOf(CancellationError);
});

test("a queued job is cancelled without waiting for the running job", async () => {
	const { runner } = createRunner();
	runner.runJob({ key: "running", documentIds: [], runTask: runUntilCancelled });
	const queuedResult = runner.runJob({ key: "queued", documentIds: [], runTask: async () => "done" });
	await runner.cancelJob("queued");
	await expect(queuedResult).rejects.toBeInstanceOf(CancellationError);
	await runner.cancelJob("running");
});
