export { default } from "@/app/(tabs)/(discover,wines,events,favourites,profile)/about-system";
