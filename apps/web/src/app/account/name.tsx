export { default } from "@/app/(tabs)/(profile)/account/name";
