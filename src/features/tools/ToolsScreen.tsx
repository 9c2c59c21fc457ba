import type { ReactNode } from "react";
import { ToolBrowser } from "./components/ToolBrowser";

export function ToolsScreen(): ReactNode {
	return <ToolBrowser />;
}
