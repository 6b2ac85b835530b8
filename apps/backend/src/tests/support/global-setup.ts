import { ensureGazetteerIndex } from "@decivino/dev-server/cached-gazetteer";

export default function buildGazetteerOnce() {
  ensureGazetteerIndex();
}
