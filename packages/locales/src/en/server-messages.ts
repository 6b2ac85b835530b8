import { about } from "./about";
import { auth } from "./auth";
import { common } from "./common";
import { errors } from "./errors";
import { event } from "./event";
import { legal } from "./legal";
import { mail } from "./mail";
import { pages } from "./pages";
import { profile } from "./profile";
import { push } from "./push";
import { spreadsheet } from "./spreadsheet";
import { venue } from "./venue";
import { vocabulary } from "./vocabulary";
import { wine } from "./wine";

export const serverMessages = {
  about,
  auth,
  common,
  errors,
  event,
  legal,
  mail,
  pages,
  profile,
  push,
  spreadsheet,
  venue,
  vocabulary,
  wine,
};
