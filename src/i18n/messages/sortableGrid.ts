import { defineMessages } from "@/i18n/defineMessages";

export const sortableGrid = defineMessages({
	en: { moveEarlier: "Move {{name}} earlier", moveLater: "Move {{name}} later" },
	vi: { moveEarlier: "Chuyển {{name}} lên trước", moveLater: "Chuyển {{name}} ra sau" },
});
