export { default } from "@/app/(tabs)/(profile)/invitations";
