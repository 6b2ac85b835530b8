import { join } from "node:path";
import { buildGazetteerIndex, readPlaces } from "../src/gazetteer/build/build-index";
import { GAZETTEER_FILE_NAME, writeGazetteerIndex } from "../src/gazetteer/gazetteer-index";

const outputDirectory = process.argv[2];
if (!outputDirectory) {
  console.error("Usage: build-gazetteer.ts OUTPUT_DIRECTORY");
  process.exit(2);
}

const indexPath = join(outputDirectory, GAZETTEER_FILE_NAME);
const index = buildGazetteerIndex(readPlaces(process.env.GEONAMES_POSTAL_DIRECTORY));
writeGazetteerIndex(indexPath, index);
console.log(`Wrote ${index.places.names.length} places to ${indexPath} (GeoNames and PRNG, CC BY)`);
