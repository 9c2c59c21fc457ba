/** documentId identifies the source, which is never changed. title is the new document's. */
export type ToolInput = { documentId: string; title: string };
