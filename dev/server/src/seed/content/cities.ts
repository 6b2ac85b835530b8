import { BRNO } from "./venues/brno";
import { KRAKOW } from "./venues/krakow";
import { LISBON } from "./venues/lisbon";
import { MIKULOV } from "./venues/mikulov";
import { OLOMOUC } from "./venues/olomouc";
import { PRAGUE } from "./venues/prague";
import { VIENNA } from "./venues/vienna";
import { WARSAW } from "./venues/warsaw";

export const CITIES = [PRAGUE, BRNO, MIKULOV, OLOMOUC, KRAKOW, WARSAW, VIENNA, LISBON];
