export { default } from "@/app/(tabs)/(profile)/operator/[venueId]/wines/[wineId]";
