import "@/adapters/installCrypto";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { createNativePlatform } from "@/adapters/createNativePlatform";
import { excludeDataFromBackup } from "@/adapters/excludeDataFromBackup";
import { App } from "@/app/App";

preventAutoHideAsync();
excludeDataFromBackup().catch(console.error);

const platform = createNativePlatform();
registerRootComponent(() => createElement(App, { platform }));
