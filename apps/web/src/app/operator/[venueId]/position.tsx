export { default } from "@/app/(tabs)/(profile)/operator/[venueId]/position";
