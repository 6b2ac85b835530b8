export { default } from "@/app/(tabs)/(profile)/claims/new";
