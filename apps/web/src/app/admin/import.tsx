export { default } from "@/app/(tabs)/(profile)/admin/import";
