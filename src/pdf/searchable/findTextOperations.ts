import type { PDFName } from "@cantoo/pdf-lib";
import type { Operation } from "@/pdf/content/parseOperations";
import { findNames } from "@/pdf/content/readContent";

const TEXT_SHOWING_OPERATORS = new Set(["Tj", "TJ", "'", '"']);
const INVISIBLE_RENDERING_MODE = 3;

type TextOperation = {
	operation: Operation;
	fontName: PDFName | undefined;
	/** True if the whole text object is invisible. In any other, invisible text positions the text that follows it. */
	isRemovable: boolean;
};

export function findTextOperations(operations: readonly Operation[]): TextOperation[] {
	let state: { fontName?: PDFName; isInvisible: boolean } = { isInvisible: false };
	const savedStates: (typeof state)[] = [];
	const textObjects: (typeof state & { operation: Operation })[][] = [[]];
	for (const operation of operations) {
		const { operator, operands } = operation;
		if (operator === "q") savedStates.push(state);
		else if (operator === "Q") state = savedStates.pop() ?? state;
		else if (operator === "Tf") state = { ...state, fontName: findNames(operands)[0] };
		else if (operator === "Tr") state = { ...state, isInvisible: Number(operands) === INVISIBLE_RENDERING_MODE };
		else if (operator === "BT") textObjects.push([]);
		else if (TEXT_SHOWING_OPERATORS.has(operator)) textObjects.at(-1)?.push({ ...state, operation });
	}
	return textObjects.flatMap((textObject) => {
		const isRemovable = textObject.every((text) => text.isInvisible);
		return textObject.map(({ operation, fontName }) => ({ operation, fontName, isRemovable }));
	});
}
