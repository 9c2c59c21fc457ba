import { escapeHtml } from "./html";

test("markup characters become character references", () => {
	expect(escapeHtml(`<a title="R&D's">`)).toBe("&#60;a title=&#34;R&#38;D&#39;s&#34;&#62;");
});
