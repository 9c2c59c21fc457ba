import { MAX_TITLE_LENGTH } from "./limits";

const MIN_KEPT_LENGTH = 40;

/** Returns formatTitle(title), with title shortened so that the text around it stays within MAX_TITLE_LENGTH. */
export function fitTitle(title: string, formatTitle: (title: string) => string): string {
	const characters = [...title];
	const maxLength = Math.max(MAX_TITLE_LENGTH - formatTitle("").length, MIN_KEPT_LENGTH);
	return formatTitle(characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join("")}…` : title);
}
