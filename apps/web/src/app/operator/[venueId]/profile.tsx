export { default } from "@/app/(tabs)/(profile)/operator/[venueId]/profile";
