import "@expo/metro-runtime";
import { createNativeServices } from "./src/device/native/native-services";
import { registerApp } from "./src/register-app";

registerApp(createNativeServices());
