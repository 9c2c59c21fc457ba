import { readFileSync } from "node:fs";
import { parseArgs } from "node:util";
import { modelCatalogSchema } from "../../src/domain/translation/modelCatalog";
import { buildMirror } from "./buildMirror";

const USAGE = "Usage: npm run models:mirror -- OUTPUT_DIRECTORY [--source BASE_URL] [--catalog CATALOG.json]";

async function runCommand(): Promise<void> {
	const { values, positionals } = parseArgs({
		allowPositionals: true,
		options: {
			source: { type: "string" },
			catalog: { type: "string", default: require.resolve("../../src/domain/translation/mozillaCatalog.json") },
		},
	});
	if (positionals.length !== 1) throw new Error(USAGE);
	const [outputDirectory] = positionals;
	const catalog = modelCatalogSchema.parse(JSON.parse(readFileSync(values.catalog, "utf8")));
	await buildMirror({ ...catalog, baseUrl: values.source ?? catalog.baseUrl }, outputDirectory, console.log);
	console.log(`Upload the contents of ${outputDirectory} to MODEL_HOST_URL.`);
}

runCommand().catch((error) => {
	console.error(error.message ?? error, error.cause ?? "");
	process.exitCode = 1;
});
