export { default } from "@/app/(tabs)/(profile)/account/deletion";
