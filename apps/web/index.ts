import "./src/browser/configure-zod";
import "./src/document.css";
import { registerRootComponent } from "expo";
import { installSecondClickGuard } from "@/lib/double-tap";
import { startExitGuard } from "./src/browser/exit-guard";
import { startKeyboardSupport } from "./src/browser/keyboard-support";
import { setPaletteVariables } from "./src/browser/palette-variables";
import { startSessionPersistence } from "./src/browser/session-persistence";
import { applyUrlLanguage } from "./src/browser/url-language";
import { ConsoleRoot } from "./src/ConsoleRoot";

setPaletteVariables();
applyUrlLanguage();
startSessionPersistence();
startKeyboardSupport();
startExitGuard();
installSecondClickGuard();
registerRootComponent(ConsoleRoot);
