import type { Engine } from "@/domain/sandbox/protocol";
import type { TranslationMethods } from "@/domain/sandbox/translationMethods";
import { type BergamotModel, loadBergamotModel } from "@/sandbox/translation/loadBergamotModel";
import { createNodeRuntime } from "../../scripts/models/bergamotRuntime";

/** Returns the real Bergamot engine, in this thread instead of a worker. */
export async function createNodeTranslationEngine(): Promise<Engine<TranslationMethods>> {
	let model: BergamotModel | null = null;
	return {
		loadModel: async (archives) => {
			model = await loadBergamotModel(createNodeRuntime(), archives);
			return null;
		},
		translateSentences: (sentences) => {
			if (!model) throw new Error("translateSentences was called before loadModel");
			return model.translateSentences(sentences);
		},
		unloadModel: () => {
			model = null;
			return null;
		},
	};
}
