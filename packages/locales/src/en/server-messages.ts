import { legal } from "./legal";
import { mail } from "./mail";
import { pages } from "./pages";
import { push } from "./push";
import { spreadsheet } from "./spreadsheet";
import { vocabulary } from "./vocabulary";

export const serverMessages = { legal, mail, pages, push, spreadsheet, vocabulary };
