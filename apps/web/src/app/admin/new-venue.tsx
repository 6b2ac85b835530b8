export { default } from "@/app/(tabs)/(profile)/admin/new-venue";
