import { LIMITS, type Wine } from "@decivino/validators";
import { useRouter } from "expo-router";
import { setWineFilter, setWineSearchText } from "@/stores/search-store";

/** Returns a function that opens the Wines tab on a search for any vintage of a wine. */
export function useFindWineNearby(): (wine: Pick<Wine, "name" | "producer">) => void {
  const router = useRouter();

  return ({ name, producer }) => {
    const characters = [...`${name} ${producer}`.trim()];
    setWineSearchText(characters.slice(0, LIMITS.searchQueryLength).join(""));
    setWineFilter({});
    router.navigate("/wines");
  };
}
