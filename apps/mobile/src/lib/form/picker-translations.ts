import { cs, enGB, pl, registerTranslation } from "react-native-paper-dates";

registerTranslation("cs", cs);
registerTranslation("pl", pl);
registerTranslation("en", enGB);
