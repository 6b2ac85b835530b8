// Checks what a release ships, as far as that is possible without Xcode or the Android SDK.
import { checkBackendBuild, checkPhoneBundles } from "./check-native/bundles";
import { checkNativeConfiguration } from "./check-native/configuration";

checkNativeConfiguration();
checkPhoneBundles();
checkBackendBuild();
