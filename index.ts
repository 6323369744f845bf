import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { App } from "@/app/App";
import { speedUpLongPastes } from "@/platform/longPaste";

void preventAutoHideAsync();
speedUpLongPastes();
registerRootComponent(App);
