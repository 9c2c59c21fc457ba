import "@/adapters/installCrypto";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { createNativePlatform } from "@/adapters/createNativePlatform";
import { excludeDataFromBackup } from "@/adapters/excludeDataFromBackup";
import { App } from "@/app/App";
import { startAppInstance } from "@/app/appInstance";

preventAutoHideAsync();
excludeDataFromBackup().catch(console.error);

const instance = startAppInstance(createNativePlatform());
registerRootComponent(() => createElement(App, { instance }));
